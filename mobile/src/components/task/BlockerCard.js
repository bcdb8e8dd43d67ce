import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { tones } from '../../constants/theme';
import { useCommand } from '../../hooks/server/useCommand';
import { useFormatters } from '../../hooks/text/useFormatters';
import { useSession } from '../../hooks/account/useSession';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import FileButton from '../files/FileButton';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import InfoRow from '../ui/InfoRow';
import Text from '../ui/Text';

/** Why the runner cannot complete the task. `children` are further actions. */
export default function BlockerCard({ task, children }) {
  const { t } = useTranslation('task');
  const { formatInstant } = useFormatters();
  const { role } = useSession().actor;
  const { isAllowed } = useTaskActions(task);
  const clearBlocker = useCommand('tasks.clearBlocker');
  const { blocker } = task;
  if (!blocker) return null;

  return (
    <Card title={t('blocker.title')} style={styles.card}>
      <InfoRow
        icon="hand-left"
        tone="danger"
        label={t(`terms:blockerReason.${blocker.reason}`)}
        description={formatInstant(blocker.reportedAt)}
        emphasized
      />
      {Boolean(blocker.note) && <Text selectable>{blocker.note}</Text>}
      {Boolean(blocker.slipFileKey) && (
        <FileButton input={{ kind: 'slip', taskId: task.id }} title={t('blocker.openSlip')} />
      )}
      {isAllowed('clearBlocker') && (
        <>
          <Text variant="caption" color="textSecondary">
            {t(`blocker.hint.${role}`)}
          </Text>
          <ErrorBanner message={clearBlocker.errorText} />
          <Button
            title={t(`blocker.clear.${role}`)}
            icon="play"
            loading={clearBlocker.isPending}
            disabledReason={clearBlocker.disabledReason}
            onPress={() => clearBlocker.run({ taskId: task.id })}
          />
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.danger.borderColor },
});
