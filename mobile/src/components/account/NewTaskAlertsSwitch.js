import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getPreferencesPath } from '../../api/queries/paths';
import { savePreferences } from '../../api/writes';
import { useAsyncAction } from '../../hooks/server/useAsyncAction';
import { useLiveDocument } from '../../hooks/server/useLiveDocument';
import SwitchRow from '../ui/SwitchRow';

export default function NewTaskAlertsSwitch({ userId }) {
  const { t } = useTranslation('account');
  const preferences = useLiveDocument(getPreferencesPath(userId), { persist: true });
  const saveAlerts = useAsyncAction(
    useCallback((newTaskAlerts) => savePreferences(userId, { newTaskAlerts }), [userId]),
  );

  return (
    <SwitchRow
      icon="notifications-outline"
      label={t('alerts.label')}
      description={saveAlerts.disabledReason ?? t('alerts.description')}
      error={saveAlerts.errorText}
      value={preferences.data?.newTaskAlerts ?? true}
      disabled={
        preferences.status === 'loading' ||
        saveAlerts.isPending ||
        Boolean(saveAlerts.disabledReason)
      }
      onChange={saveAlerts.run}
    />
  );
}
