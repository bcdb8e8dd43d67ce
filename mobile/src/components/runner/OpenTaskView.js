import { MINUTE_MS } from '@dasti/domain/durations';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/text/useErrorText';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import InfoRow from '../ui/InfoRow';
import Screen from '../ui/Screen';
import RunnerTaskHeader from './RunnerTaskHeader';
import TakenTaskView from './TakenTaskView';

const WINDOW_MINUTES = CANCELLATION_WINDOW_MS / MINUTE_MS;

/** A posted task, of which the runner has the feed fields only. */
export default function OpenTaskView({ task, cachedAt, children }) {
  const { t } = useTranslation('runner');
  const getErrorText = useErrorText();
  const refusal = useTaskActions(task).getRefusal('accept');
  const accept = useTaskCommand('tasks.acceptTask', task);
  if (accept.error?.code === 'already_taken') return <TakenTaskView />;

  const refusalText =
    refusal === 'not_approved' ? t('open.awaitingApproval') : getErrorText(refusal);
  const footer = (
    <>
      <ErrorBanner message={accept.errorText} />
      <Button
        title={t('open.accept')}
        icon="checkmark-circle"
        loading={accept.isPending}
        disabledReason={refusalText ?? accept.disabledReason}
        onPress={accept.run}
      />
    </>
  );
  return (
    <Screen cachedAt={cachedAt} footer={footer}>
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
