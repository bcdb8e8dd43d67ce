import { TASK_ACTIONS } from '@dasti/domain/transitions';
import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import { STATUS_APPEARANCES } from '../task/statusAppearances';
import TransitionButton from './TransitionButton';

/** `action` is a step of the transition table that has a command of the same name. */
export default function StepButton({ task, action }) {
  const { t } = useTranslation('runner');
  const command = useTaskCommand(`tasks.${action}`, task);
  return (
    <TransitionButton
      title={t(`steps.${action}`)}
      icon={STATUS_APPEARANCES[TASK_ACTIONS[action].to].icon}
      command={command}
      sheet={{
        title: t(`stepSheet.title.${action}`, { court: t(`terms:court.${task.court}`) }),
        message: t('stepSheet.message'),
        confirmTitle: t('stepSheet.confirm'),
        cancelTitle: t('stepSheet.cancel'),
      }}
    />
  );
}
