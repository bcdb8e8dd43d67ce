import { getWarningDueAt } from '@dasti/domain/deadlineWarnings';
import { addDaysToDate, getIstInstant } from '@dasti/domain/istDates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import WaitingItem from '../WaitingItem';

const KINDS = {
  unaccepted: { icon: 'hourglass-outline', tone: 'warning', getSince: (task) => task.postedAt },
  notAtCourt: { icon: 'walk-outline', tone: 'warning', getSince: getWarningDueAt },
  blocked: { icon: 'hand-left-outline', tone: 'danger', getSince: (task) => task.blockedAt },
  overdue: {
    icon: 'alarm-outline',
    tone: 'danger',
    getSince: (task) => getIstInstant(addDaysToDate(task.filingDate, 1)),
  },
  suspended: { icon: 'ban-outline', tone: 'danger', getSince: (task) => task.partySuspendedAt },
  voidedReceipts: { icon: 'receipt-outline', tone: 'warning', getSince: (task) => task.updatedAt },
};

export default function TaskItem({ kind, item: task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, getSince } = KINDS[kind];
  const subject = task.blocker
    ? t(`terms:blockerReason.${task.blocker.reason}`)
    : t(`terms:service.${task.service}`);
  return (
    <WaitingItem
      icon={icon}
      tone={tone}
      title={task.reference}
      description={[subject, t(`terms:court.${task.court}`), task.runnerFirstName]
        .filter(Boolean)
        .join(' · ')}
      since={getSince(task)}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}
