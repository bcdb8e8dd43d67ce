import AssignedTaskView from '../../components/runner/AssignedTaskView';
import CancelledTaskView from '../../components/runner/CancelledTaskView';
import OpenTaskView from '../../components/runner/OpenTaskView';
import TakenTaskView from '../../components/runner/TakenTaskView';
import DataState from '../../components/ui/DataState';
import LoadError from '../../components/ui/LoadError';
import Screen from '../../components/ui/Screen';
import { useRunnerTask } from '../../hooks/runner/useRunnerTask';
import { useMarkTaskNoticesRead } from '../../hooks/task/useMarkTaskNoticesRead';

const TASK_VIEWS = { open: OpenTaskView, assigned: AssignedTaskView, cancelled: CancelledTaskView };

export default function RunnerTaskScreen({ route }) {
  const { taskId } = route.params;
  const { view, query } = useRunnerTask(taskId);
  useMarkTaskNoticesRead(taskId);

  if (view === 'taken') return <TakenTaskView />;
  if (!query.data) {
    return (
      <Screen>
        <DataState query={query} skeletonShape="detail" />
      </Screen>
    );
  }

  const TaskView = TASK_VIEWS[view];
  return (
    <TaskView key={query.data.id} task={query.data} cachedAt={query.cachedAt}>
      {query.status === 'error' && <LoadError error={query.error} onRetry={query.retry} hasData />}
    </TaskView>
  );
}
