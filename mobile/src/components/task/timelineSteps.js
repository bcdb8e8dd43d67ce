import { STATUS_SEQUENCE } from '@dasti/domain/taskStatuses';

function getStepState(index, currentIndex) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'completed' : 'upcoming';
}

/**
 * Returns a `{ status, state, at }` for each step. A cancelled task lists only the steps that it
 * reached. `at` is null for an upcoming step, and until the step's event has loaded.
 */
export function buildTimelineSteps(task, statusEvents) {
  const instantsByStatus = {
    posted: task.postedAt,
    accepted: task.acceptedAt,
    submitted: task.submittedAt,
    ...(task.endedAt && { [task.status]: task.endedAt }),
    ...Object.fromEntries(statusEvents.map(({ to, at }) => [to, at])),
  };
  const statuses =
    task.status === 'cancelled'
      ? [...STATUS_SEQUENCE.filter((status) => instantsByStatus[status]), 'cancelled']
      : STATUS_SEQUENCE;
  return statuses.map((status, index) => ({
    status,
    state: getStepState(index, statuses.indexOf(task.status)),
    at: instantsByStatus[status] ?? null,
  }));
}
