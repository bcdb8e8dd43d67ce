import { getNoticeTarget } from './noticeTargets';

test.each([
  ['task_cancelled', 'TaskDetail'],
  ['earning_created', 'TaskDetail'],
  ['message_received', 'Messages'],
])('%s opens %s for its task', (kind, name) => {
  expect(getNoticeTarget({ kind, taskId: 'task-1' })).toEqual({
    name,
    params: { taskId: 'task-1' },
  });
});

test.each([
  ['payout_paid', 'Earnings'],
  ['verification_rejected', 'Verification'],
  ['verification_submitted', 'ReviewQueue'],
  ['account_restored', 'Profile'],
])('%s has no task and opens %s', (kind, name) => {
  expect(getNoticeTarget({ kind, taskId: null }).name).toBe(name);
});
