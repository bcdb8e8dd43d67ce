import { NOTICE_KINDS } from '@dasti/domain/notices';

/**
 * Writes a notice to the inbox in the transaction that caused it. The push and the e-mail are
 * separate jobs, so a retry of one does not repeat the other. `params` holds no name or case text.
 */
export function recordNotice(
  unit,
  { id = unit.generateId(), userId, kind, task = null, params = {} },
) {
  const taskId = task?.id ?? null;
  const delivery = { userId, kind, taskId, createdAt: unit.now };
  const notice = { ...delivery, params: task ? { reference: task.reference, ...params } : params };
  unit.set(`notices/${id}`, { ...notice, readAt: null });
  unit.enqueueJob('notices.pushNotice', delivery);
  if (NOTICE_KINDS[kind].isMailed) unit.enqueueJob('notices.sendNoticeMail', notice);
}

/** Enqueues a notice for every operator. The job lists them, so the transaction locks no user query. */
export function notifyOperators(unit, { kind, task = null, params = {} }) {
  unit.enqueueJob('notices.recordOperatorNotices', {
    eventId: unit.generateId(),
    kind,
    taskId: task?.id ?? null,
    reference: task?.reference ?? null,
    params,
  });
}
