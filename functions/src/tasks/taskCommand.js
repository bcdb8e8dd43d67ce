import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';

export const taskVersionShape = { taskId: idSchema, version: nonNegativeIntSchema };

export function toTaskResult({ id, status, version }) {
  return { taskId: id, status, version };
}
