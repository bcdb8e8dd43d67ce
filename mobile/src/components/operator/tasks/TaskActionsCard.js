import { OPERATOR_TASK_ACTIONS } from '@dasti/domain/settlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import { useTaskActions } from '../../../hooks/task/useTaskActions';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import CallRow from '../people/CallRow';
import ReasonSheet from '../ReasonSheet';
import SettlementSheet from './SettlementSheet';

const TASK_ACTIONS = { ...OPERATOR_TASK_ACTIONS, voidReceipt: 'voidReceipt' };
const BUTTON_VARIANTS = {
  confirm: 'primary',
  voidReceipt: 'secondary',
  refund: 'dangerSoft',
  cancel: 'dangerSoft',
};

export default function TaskActionsCard({ task }) {
  const { t } = useTranslation('operator');
  const { isAllowed } = useTaskActions(task);
  const runnerPhone = usePerson(task.runnerId).data?.phone;
  const [openAction, setOpenAction] = useState(null);
  const closeSheet = () => setOpenAction(null);
  const actions = Object.keys(BUTTON_VARIANTS).filter((action) => isAllowed(TASK_ACTIONS[action]));

  return (
    <>
      {actions.length > 0 && (
        <Card title={t('actions.title')}>
          {Boolean(runnerPhone) && <CallRow phone={runnerPhone} />}
          <ButtonRow>
            {actions.map((action) => (
              <Button
                key={action}
                title={t(`actions.name.${action}`)}
                variant={BUTTON_VARIANTS[action]}
                compact
                onPress={() => setOpenAction(action)}
              />
            ))}
          </ButtonRow>
        </Card>
      )}
      {openAction in OPERATOR_TASK_ACTIONS && (
        <SettlementSheet
          task={task}
          action={openAction}
          commandName={`oversight.${openAction}Task`}
          title={t(`actions.name.${openAction}`)}
          message={t(`actions.message.${openAction}`)}
          onClose={closeSheet}
        />
      )}
      {openAction === 'voidReceipt' && (
        <ReasonSheet
          commandName="oversight.voidReceipt"
          input={{ taskId: task.id, version: task.version }}
          title={t('actions.name.voidReceipt')}
          message={t('actions.message.voidReceipt')}
          hint={t('actions.voidReasonHint')}
          confirmTitle={t('actions.name.voidReceipt')}
          destructive
          onClose={closeSheet}
        />
      )}
    </>
  );
}
