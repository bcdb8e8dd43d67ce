import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authenticateDeviceOwner } from '../../device/deviceAuthentication';
import { setAppLockEnabled, useAppLockStore } from '../../store/appLock';
import { logStorageError } from '../../store/deviceStorage';
import SwitchRow from '../ui/SwitchRow';

export default function AppLockSwitch() {
  const { t } = useTranslation('account');
  const isEnabled = useAppLockStore((appLock) => appLock.isEnabled);
  const [failure, setFailure] = useState(null);

  async function handleChange(shouldEnable) {
    const outcome = await authenticateDeviceOwner(t('appLock.confirmPrompt'));
    const isAllowed = outcome === 'authenticated' || (outcome === 'unsecured' && !shouldEnable);
    setFailure(isAllowed ? null : outcome);
    if (isAllowed) await setAppLockEnabled(shouldEnable).catch(logStorageError);
  }

  return (
    <SwitchRow
      icon="finger-print"
      label={t('appLock.label')}
      description={t('appLock.description')}
      error={failure && t(`appLock.failure.${failure}`)}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
