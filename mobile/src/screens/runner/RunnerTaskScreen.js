import AssignedTaskView from '../../components/runner/AssignedTaskView';
import CancelledTaskView from '../../components/runner/CancelledTaskView';
import OpenTaskView from '../../components/runner/OpenTaskView';
import TakenTaskView from '../../components/runner/TakenTaskView';
import DataState from '../../components/ui/DataState';
import DeferredScreen from '../../components/ui/DeferredScreen';
import LoadError from '../../components/ui/LoadError';
import Screen from '../../components/ui/Screen';
import { useRunnerTask } from '../../hooks/runner/useRunnerTask';
import { useMarkTaskNoticesRead } from '../../hooks/task/useMarkTaskNoticesRead';

/** A runner who is racing to accept a task does not wait for AssignedTaskView's lazy import. */
function TaskView({ view, ...props }) {
  if (view === 'open') return <OpenTaskView {...props} />;
  if (view === 'cancelled') return <CancelledTaskView {...props} />;
  return <DeferredScreen renderScreen={() => <AssignedTaskView {...props} />} />;
}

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

  return (
    <TaskView key={query.data.id} view={view} task={query.data} cachedAt={query.cachedAt}>
      {query.status === 'error' && <LoadError error={query.error} onRetry={query.retry} hasData />}
    </TaskView>
  );
}
