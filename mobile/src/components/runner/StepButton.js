import { TASK_ACTIONS } from '@dasti/domain/transitions';
import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import { STATUS_APPEARANCES } from '../task/statusAppearances';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

/** `action` is a step of the transition table that has a command of the same name. */
export default function StepButton({ task, action }) {
  const { t } = useTranslation('runner');
  const command = useTaskCommand(`tasks.${action}`, task);
  return (
    <>
      <ErrorBanner message={command.errorText} />
      <Button
        title={t(`steps.${action}`)}
        icon={STATUS_APPEARANCES[TASK_ACTIONS[action].to].icon}
        loading={command.isPending}
        disabledReason={command.disabledReason}
        onPress={command.run}
      />
    </>
  );
}
