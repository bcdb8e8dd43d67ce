import { useTranslation } from 'react-i18next';

import { getServiceIcon } from '../task/serviceIcons';
import AmountCard from './AmountCard';

/** The amount of a submitted task, which becomes an earning only when the task is confirmed. */
export default function AwaitingLineCard({ task, title, onPress }) {
  const { t } = useTranslation('earnings');
  const { payoutPaise, courtFeePaise } = task;
  return (
    <AmountCard
      icon={getServiceIcon(task.service)}
      title={title ?? t(`terms:service.${task.service}`)}
      subtitle={task.reference}
      amountPaise={payoutPaise + courtFeePaise}
      state="awaiting"
      notes={[
        task.openDisputeCount > 0
          ? t('heldByDispute')
          : t('confirmsAt', { at: task.autoConfirmAt }),
        courtFeePaise > 0 && t('includesCourtFee', { courtFeePaise }),
      ]}
      onPress={onPress}
    />
  );
}
