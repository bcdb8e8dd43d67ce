import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../hooks/account/useSession';
import Button from '../../ui/Button';
import CommandSheet from '../../ui/CommandSheet';
import ReasonSheet from '../ReasonSheet';

export default function SuspensionButton({ person }) {
  const { t } = useTranslation('operator');
  const { user } = useSession();
  const [openSheet, setOpenSheet] = useState(null);
  if (person.state === 'erased' || person.id === user.id) return null;

  const name = person.fullName ?? person.email;
  const sheetProps = { input: { userId: person.id }, onClose: () => setOpenSheet(null) };
  return (
    <>
      {person.state === 'suspended' ? (
        <Button
          title={t('suspension.restore')}
          icon="refresh"
          onPress={() => setOpenSheet('restore')}
        />
      ) : (
        <Button
          title={t('suspension.suspend')}
          variant="dangerSoft"
          icon="ban-outline"
          onPress={() => setOpenSheet('suspend')}
        />
      )}
      {openSheet === 'suspend' && (
        <ReasonSheet
          commandName="people.suspendUser"
          title={t('suspension.suspend')}
          message={t('suspension.suspendMessage', { name })}
          confirmTitle={t('suspension.suspend')}
          destructive
          {...sheetProps}
        />
      )}
      {openSheet === 'restore' && (
        <CommandSheet
          commandName="people.restoreUser"
          title={t('suspension.restore')}
          message={t('suspension.restoreMessage', { name })}
          confirmTitle={t('suspension.restore')}
          {...sheetProps}
        />
      )}
    </>
  );
}
