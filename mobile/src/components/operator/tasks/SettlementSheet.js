import { planSettlement, shouldRefundCourtFee } from '@dasti/domain/settlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskPayment } from '../../../hooks/operator/useTaskPayment';
import DataState from '../../ui/DataState';
import SwitchRow from '../../ui/SwitchRow';
import ReasonSheet from '../ReasonSheet';
import SettlementPreview from './SettlementPreview';

/**
 * Confirms `action` ('confirm', 'cancel', 'refund', or null to move no money), showing who gets
 * what by the same `planSettlement` that the server applies.
 */
export default function SettlementSheet({ task, action, input, children, ...sheetProps }) {
  const { t } = useTranslation('operator');
  const paymentQuery = useTaskPayment(task);
  const payment = paymentQuery.data;
  const [choicesByAction, setChoicesByAction] = useState({
    cancel: { payRunner: false },
    refund: { payRunner: true },
  });
  // The default is not state, so it follows a receipt that arrives while the sheet is open.
  const choices = choicesByAction[action] && {
    refundCourtFee: shouldRefundCourtFee(task),
    ...choicesByAction[action],
  };
  const plan = action && payment && planSettlement({ action, task, payment, ...choices });
  const hasChoices = Boolean(choices && task.runnerId);

  function renderChoice(name, amountPaise) {
    return (
      <SwitchRow
        label={t(`settlement.choice.${name}`, { amountPaise })}
        description={t(`settlement.choiceHint.${action}.${name}`)}
        value={choices[name]}
        onChange={(value) =>
          setChoicesByAction({
            ...choicesByAction,
            [action]: { ...choicesByAction[action], [name]: value },
          })
        }
      />
    );
  }

  function getDisabledReason() {
    if (action && !plan) return t('settlement.loading');
    const movesNothing = action === 'refund' && plan.advocatePaise === 0 && plan.runnerPaise === 0;
    return movesNothing ? t('settlement.nothingLeft') : null;
  }

  const { advocatePaise, runnerPaise } = plan || {};
  return (
    <ReasonSheet
      input={{ taskId: task.id, version: task.version, ...choices, ...input }}
      confirmTitle={
        plan ? t(`settlement.submit.${action}`, { advocatePaise, runnerPaise }) : sheetProps.title
      }
      destructive={Boolean(choices)}
      disabledReason={getDisabledReason()}
      {...sheetProps}
    >
      {children}
      {hasChoices && renderChoice('payRunner', task.payoutPaise)}
      {hasChoices && task.courtFeePaise > 0 && renderChoice('refundCourtFee', task.courtFeePaise)}
      {action && (
        <DataState query={paymentQuery} skeletonCount={1} compact>
          {() => <SettlementPreview task={task} plan={plan} />}
        </DataState>
      )}
    </ReasonSheet>
  );
}
