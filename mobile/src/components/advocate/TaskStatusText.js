import { useTranslation } from 'react-i18next';

import Text from '../ui/Text';

function getTextKey({ status, endedBy, receiptId, openDisputeCount, blocker }) {
  if (status === 'cancelled') return `statusText.cancelled.${endedBy}`;
  if (status === 'submitted' && !receiptId) return 'statusText.receiptVoided';
  if (status === 'submitted' && openDisputeCount > 0) return 'statusText.disputed';
  return blocker ? 'statusText.blocked' : `statusText.${status}`;
}

/** One sentence on what is happening and what comes next, for the navy header card. */
export default function TaskStatusText({ task }) {
  const { t } = useTranslation('advocate');
  const { runnerFirstName, autoConfirmAt } = task;
  const court = t(`terms:court.${task.court}`);
  return (
    <Text color="onDarkMuted" aria-live="polite">
      {t(getTextKey(task), { court, runnerFirstName, autoConfirmAt })}
    </Text>
  );
}
