export const NO_BLOCKER_FIELDS = { blocker: null, blockedAt: null };

/** Enqueues the deletion of the objection slip of `task`, whose blocker is being cleared. */
export function deleteBlockerSlip(unit, { id: taskId, blocker }) {
  if (!blocker?.slipFileKey) return;
  unit.enqueueJob('files.deleteFiles', { taskId, fileKeys: [blocker.slipFileKey] });
}
