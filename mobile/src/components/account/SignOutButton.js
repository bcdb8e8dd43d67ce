import { useTranslation } from 'react-i18next';
import { signOut } from '../../store/signOut';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import SheetButton from '../ui/SheetButton';

/** Pass `needsConfirmation` wherever the device may hold unsent work, which signing out deletes. */
export default function SignOutButton({ variant = 'secondary', needsConfirmation = false }) {
  const { t } = useTranslation('account');
  const buttonProps = { title: t('signOut.action'), icon: 'log-out-outline', variant };
  if (!needsConfirmation) return <Button onPress={signOut} {...buttonProps} />;

  const renderSheet = (closeSheet) => (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmTitle={t('signOut.action')}
      cancelTitle={t('signOut.cancel')}
      onConfirm={signOut}
      onClose={closeSheet}
    />
  );
  return <SheetButton renderSheet={renderSheet} {...buttonProps} />;
}
