import { OPERATOR_TASK_ACTIONS } from '@dasti/domain/settlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskActions } from '../../../hooks/task/useTaskActions';
import Button from '../../ui/Button';
import ChoicePills from '../../ui/ChoicePills';
import SettlementSheet from './SettlementSheet';

export default function ResolveDisputeButton({ task, dispute }) {
  const { t } = useTranslation('operator');
  const { isAllowed } = useTaskActions(task);
  const [isOpen, setIsOpen] = useState(false);
  const [action, setAction] = useState(null);
  if (dispute.state !== 'open') return null;

  const actionOptions = Object.keys(OPERATOR_TASK_ACTIONS)
    .filter((name) => isAllowed(OPERATOR_TASK_ACTIONS[name]))
    .map((name) => ({ value: name, label: t(`actions.name.${name}`) }));

  return (
    <>
      <Button title={t('disputes.resolve')} compact onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SettlementSheet
          task={task}
          action={action}
          commandName="disputes.resolveDispute"
          input={{ disputeId: dispute.id, action }}
          title={t('disputes.resolve')}
          hint={t('disputes.reasonHint')}
          onClose={() => setIsOpen(false)}
        >
          <ChoicePills
            label={t('disputes.outcomeLabel')}
            options={[{ value: null, label: t('disputes.moveNoMoney') }, ...actionOptions]}
            value={action}
            onChange={setAction}
          />
        </SettlementSheet>
      )}
    </>
  );
}
