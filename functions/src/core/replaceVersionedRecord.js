import { DomainError } from '@dasti/domain/errors';

/**
 * Replaces the record at `path` with `fields`. A `version` that is given must be the stored one, so
 * that a caller cannot undo an edit that it has not seen. A record without a version has version 0.
 */
export async function replaceVersionedRecord(unit, path, { fields, version }) {
  const storedVersion = (await unit.get(path))?.version ?? 0;
  if (version !== undefined && version !== storedVersion) throw new DomainError('record_changed');
  unit.set(path, { ...fields, version: storedVersion + 1 });
}
