/** The fields by which a money record names its task. */
export function toTaskLink(task) {
  return { taskId: task.id, reference: task.reference };
}

/** The task that a money record names, as far as a notice needs it. The task may be deleted. */
export function fromTaskLink(record) {
  return { id: record.taskId, reference: record.reference };
}
