import { MINUTE_MS } from '@dasti/domain/durations';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import Screen from '../ui/Screen';
import AcceptButton from './AcceptButton';
import RunnerTaskHeader from './RunnerTaskHeader';
import TakenTaskView from './TakenTaskView';

const WINDOW_MINUTES = CANCELLATION_WINDOW_MS / MINUTE_MS;

/** A posted task, of which the runner has the feed fields only. */
export default function OpenTaskView({ task, cachedAt, children }) {
  const { t } = useTranslation('runner');
  const acceptTask = useTaskCommand('tasks.acceptTask', task);
  if (acceptTask.error?.code === 'already_taken') return <TakenTaskView />;

  return (
    <Screen cachedAt={cachedAt} footer={<AcceptButton task={task} command={acceptTask} />}>
      {children}
      <RunnerTaskHeader task={task} />
      <Card title={t('open.termsTitle')}>
        <InfoRow icon="eye-outline" label={t('open.reveal')} />
        <InfoRow icon="lock-closed-outline" label={t('open.window', { minutes: WINDOW_MINUTES })} />
        {task.courtFeePaise > 0 && (
          <InfoRow
            icon="cash-outline"
            tone="warning"
            label={t('open.courtFee', { amountPaise: task.courtFeePaise })}
          />
        )}
        <InfoRow icon="receipt-outline" tone="success" label={t('open.receipt')} />
      </Card>
    </Screen>
  );
}
