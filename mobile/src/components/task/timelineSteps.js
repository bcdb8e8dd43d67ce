import { STATUS_SEQUENCE } from '@dasti/domain/taskStatuses';

function getStepState(index, currentIndex) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'completed' : 'upcoming';
}

/**
 * Returns a `{ status, state, at }` for each step. A cancelled task lists only the steps that it
 * reached. `at` is null for an upcoming step, and until the step's event has loaded.
 */
export function buildTimelineSteps(currentStatus, statusEvents) {
  const instantsByStatus = new Map(statusEvents.map(({ to, at }) => [to, at]));
  const statuses =
    currentStatus === 'cancelled'
      ? [...STATUS_SEQUENCE.filter((status) => instantsByStatus.has(status)), 'cancelled']
      : STATUS_SEQUENCE;
  return statuses.map((status, index) => ({
    status,
    state: getStepState(index, statuses.indexOf(currentStatus)),
    at: instantsByStatus.get(status) ?? null,
  }));
}
