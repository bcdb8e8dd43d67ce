/** Records an operator's action in the transaction that performs it. `details` holds no names. */
export function recordAuditEntry(
  unit,
  { action, taskId = null, userId = null, reason = null, details = {} },
) {
  unit.create(`auditLog/${unit.generateId()}`, {
    operatorId: unit.actor.id,
    action,
    taskId,
    userId,
    reason,
    details,
    at: unit.now,
  });
}
