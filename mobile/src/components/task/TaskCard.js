import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import TaskCardHeader from './TaskCardHeader';
import TaskStatusChip from './TaskStatusChip';

/** A list row for a task's details. `children` replace the time of the last update. */
export default function TaskCard({ task, onPress, hasUnreadMessage = false, children }) {
  return (
    <Card onPress={() => onPress(task)}>
      <TaskSummary task={task} hasUnreadMessage={hasUnreadMessage}>
        {children}
      </TaskSummary>
    </Card>
  );
}

/** Memoized, because a list renders every mounted row again on each of its snapshots. */
const TaskSummary = memo(function TaskSummary({ task, hasUnreadMessage, children }) {
  const { t } = useTranslation('task');
  const caseNumber = task.isCaseNumberPending ? t('case.numberPending') : task.caseNumber;
  return (
    <>
      <TaskCardHeader task={task} />
      <Stack gap="none">
        <Text numberOfLines={2}>{task.caseTitle}</Text>
        <Text variant="caption" color="textSecondary">
          {t('card.caseAndDate', { caseNumber, date: task.filingDate })}
        </Text>
      </Stack>
      <Row justify="space-between" gap="sm" wrap>
        <Row gap="sm" wrap style={styles.chips}>
          <TaskStatusChip status={task.status} />
          {Boolean(task.blockedAt) && (
            <Chip tone="danger" icon="hand-left" label={t('card.blocked')} />
          )}
          {task.openDisputeCount > 0 && (
            <Chip tone="danger" icon="flag" label={t('card.disputed')} />
          )}
          {hasUnreadMessage && (
            <Chip tone="warning" icon="chatbubble" label={t('messages.unread')} />
          )}
        </Row>
        {children ?? (
          <Text variant="caption" color="textSecondary">
            {t('card.updatedAt', { at: task.updatedAt })}
          </Text>
        )}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
