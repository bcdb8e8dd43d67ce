import { useTranslation } from 'react-i18next';

import PaidTask from '../../components/advocate/PaidTask';
import TaskStatusText from '../../components/advocate/TaskStatusText';
import RefundsCard from '../../components/billing/RefundsCard';
import CaseDetailsCard from '../../components/task/CaseDetailsCard';
import TaskHeaderCard from '../../components/task/TaskHeaderCard';
import Button from '../../components/ui/Button';
import DataState from '../../components/ui/DataState';
import DeferredScreen from '../../components/ui/DeferredScreen';
import Screen from '../../components/ui/Screen';
import { useMarkTaskNoticesRead } from '../../hooks/task/useMarkTaskNoticesRead';
import { useTask } from '../../hooks/task/useTask';

export default function TaskDetailScreen({ route, navigation }) {
  const { t } = useTranslation('advocate');
  const { taskId } = route.params;
  const query = useTask(taskId);
  useMarkTaskNoticesRead(taskId);
  const task = query.data;
  if (task && task.status !== 'draft') {
    return <DeferredScreen renderScreen={() => <PaidTask query={query} />} />;
  }

  // The notice of a refunded surplus payment links here, also when its draft was discarded.
  const footer = task && (
    <Button
      title={t('task.continueDraft')}
      onPress={() => navigation.navigate('FeeReview', { taskId })}
    />
  );
  return (
    <Screen cachedAt={query.cachedAt} footer={footer}>
      <DataState query={query} skeletonShape="detail">
        {() => (
          <TaskHeaderCard task={task}>
            <TaskStatusText task={task} />
          </TaskHeaderCard>
        )}
      </DataState>
      <RefundsCard taskId={taskId} />
      {task && <CaseDetailsCard task={task} />}
    </Screen>
  );
}
