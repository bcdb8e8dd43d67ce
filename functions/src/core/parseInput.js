import { DomainError } from '@dasti/domain/errors';

/**
 * Returns the parsed input or throws `invalid_input` for the first invalid field. A field schema's
 * issue message is the key of its translation, which is sent as `cause`.
 */
export function parseInput(schema, data) {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = [...issue.path, ...(issue.keys?.slice(0, 1) ?? [])].join('.');
  throw new DomainError('invalid_input', { field, cause: issue.message, ...issue.params });
}
