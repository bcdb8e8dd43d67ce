import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';

/** The tasks that `user` drafted or posted as an advocate, or accepted as a runner. */
export function buildUserTasksQuery(db, user) {
  const partyField = user.role === 'runner' ? 'runnerId' : 'advocateId';
  return db.collection('taskDetails').where(partyField, '==', user.id);
}

export function buildActiveTasksQuery(db, user) {
  return buildUserTasksQuery(db, user).where('status', 'in', ACTIVE_STATUSES);
}
