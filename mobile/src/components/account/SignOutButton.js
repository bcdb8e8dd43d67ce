import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../store/signOut';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';

/** Pass `needsConfirmation` wherever the device may hold unsent work, which signing out deletes. */
export default function SignOutButton({ variant = 'secondary', needsConfirmation = false }) {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        title={t('signOut.action')}
        icon="log-out-outline"
        variant={variant}
        onPress={needsConfirmation ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmTitle={t('signOut.action')}
        cancelTitle={t('signOut.cancel')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
