import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Banner from '../ui/Banner';
import TransitionButton from './TransitionButton';

export default function GiveUpButton({ task }) {
  const { t } = useTranslation('runner');
  const abandonTask = useTaskCommand('tasks.abandonTask', task);
  return (
    <TransitionButton
      title={t('giveUp.action')}
      variant="dangerSoft"
      command={abandonTask}
      sheet={{
        title: t('giveUp.title'),
        message: t('giveUp.message', { amountPaise: task.payoutPaise }),
        confirmTitle: t('giveUp.confirm'),
        cancelTitle: t('giveUp.keep'),
        destructive: true,
      }}
    >
      {task.courtFeePaise > 0 && <Banner message={t('giveUp.courtFee')} />}
    </TransitionButton>
  );
}
