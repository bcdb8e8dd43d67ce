import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useDayLabel } from '../../hooks/runner/useDayLabel';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useErrorText } from '../../hooks/text/useErrorText';
import { useToday } from '../../hooks/time/useToday';
import InfoRow from '../ui/InfoRow';
import TransitionButton from './TransitionButton';

/** `command` is the useTaskCommand result for `tasks.acceptTask`. */
export default function AcceptButton({ task, command }) {
  const { t } = useTranslation('runner');
  const getErrorText = useErrorText();
  const getDayLabel = useDayLabel(useToday());
  const refusal = useTaskActions(task).getRefusal('accept');
  return (
    <TransitionButton
      title={t('open.accept')}
      icon="checkmark-circle"
      command={command}
      refusalText={refusal === 'not_approved' ? t('open.awaitingApproval') : getErrorText(refusal)}
      sheet={{
        title: t('acceptSheet.title'),
        confirmTitle: t('acceptSheet.confirm'),
        cancelTitle: t('acceptSheet.cancel'),
      }}
    >
      <InfoRow
        icon="business-outline"
        label={t(`terms:court.${task.court}`)}
        value={getDayLabel(task.filingDate)}
      />
      <InfoRow
        icon="wallet-outline"
        tone="success"
        label={t('amounts.payout')}
        value={formatRupees(task.payoutPaise)}
      />
      {task.courtFeePaise > 0 && (
        <InfoRow
          icon="cash-outline"
          tone="warning"
          label={t('terms:feeLine.court')}
          description={t('acceptSheet.courtFee')}
          value={formatRupees(task.courtFeePaise)}
        />
      )}
    </TransitionButton>
  );
}
