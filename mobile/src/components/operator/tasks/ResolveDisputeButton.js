import { OPERATOR_TASK_ACTIONS } from '@dasti/domain/settlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskActions } from '../../../hooks/task/useTaskActions';
import ChoicePills from '../../ui/ChoicePills';
import SheetButton from '../../ui/SheetButton';
import SettlementSheet from './SettlementSheet';

function ResolveDisputeSheet({ task, disputeId, onClose }) {
  const { t } = useTranslation('operator');
  const { isAllowed } = useTaskActions(task);
  const [action, setAction] = useState(null);
  const actionOptions = Object.keys(OPERATOR_TASK_ACTIONS)
    .filter((name) => isAllowed(OPERATOR_TASK_ACTIONS[name]))
    .map((name) => ({ value: name, label: t(`actions.name.${name}`) }));

  return (
    <SettlementSheet
      task={task}
      action={action}
      commandName="disputes.resolveDispute"
      input={{ disputeId, action }}
      title={t('disputes.resolve')}
      hint={t('disputes.reasonHint')}
      onClose={onClose}
    >
      <ChoicePills
        label={t('disputes.outcomeLabel')}
        options={[{ value: null, label: t('disputes.moveNoMoney') }, ...actionOptions]}
        value={action}
        onChange={setAction}
      />
    </SettlementSheet>
  );
}

export default function ResolveDisputeButton({ task, dispute }) {
  const { t } = useTranslation('operator');
  if (dispute.state !== 'open') return null;

  return (
    <SheetButton
      title={t('disputes.resolve')}
      compact
      renderSheet={(closeSheet) => (
        <ResolveDisputeSheet task={task} disputeId={dispute.id} onClose={closeSheet} />
      )}
    />
  );
}
