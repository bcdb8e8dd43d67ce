import { useTranslation } from 'react-i18next';

import { useTaskActions } from '../../hooks/task/useTaskActions';
import Countdown from '../task/Countdown';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import TaskCommandButton from './TaskCommandButton';

export default function CancellationCard({ task }) {
  const { t } = useTranslation('advocate');
  const { isAllowed } = useTaskActions(task);
  if (!isAllowed('cancel')) return null;

  const isAccepted = task.windowEndsAt !== null;
  return (
    <Card>
      <InfoRow
        icon="timer-outline"
        tone={isAccepted ? 'warning' : 'brand'}
        label={isAccepted ? t('cancellation.timeLeft') : t('cancellation.title')}
        description={isAccepted ? t('cancellation.fullRefund') : t('cancellation.untilAccepted')}
        trailing={
          isAccepted && <Countdown endsAt={task.windowEndsAt} variant="title" color="warning" />
        }
        emphasized
      />
      <TaskCommandButton task={task} action="cancel" />
    </Card>
  );
}
