import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';

export default function GiveUpButton({ task }) {
  const { t } = useTranslation('runner');
  const [isConfirming, setIsConfirming] = useState(false);
  const abandonTask = useTaskCommand('tasks.abandonTask', task);
  return (
    <>
      <Button
        title={t('giveUp.action')}
        variant="dangerSoft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('giveUp.title')}
        message={t('giveUp.message', { amountPaise: task.payoutPaise })}
        confirmTitle={t('giveUp.confirm')}
        cancelTitle={t('giveUp.keep')}
        command={abandonTask}
        onConfirm={abandonTask.run}
        destructive
      >
        {task.courtFeePaise > 0 && <Banner message={t('giveUp.courtFee')} />}
      </ConfirmSheet>
    </>
  );
}
