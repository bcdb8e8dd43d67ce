import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@dasti/domain/durations';
import { recordAuditEntry } from '../core/auditLog.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { runTransaction } from '../core/unitOfWork.js';
import { createDownloadLink, saveFile } from '../files/fileStore.js';
import { toCsv } from './toCsv.js';

const EXPORT_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

/** Counts an export against the caller's limit, and logs it when the caller is an operator. */
export function recordExport(context, auditEntry) {
  return runTransaction(context, async (unit) => {
    await consumeRateLimit(unit, `exports_${unit.actor.id}`, EXPORT_RATE_LIMIT);
    if (unit.actor.role === 'operator') recordAuditEntry(unit, auditEntry);
  });
}

/** Stores a file made for the caller and returns its link. The sweep deletes the file later. */
export async function publishFile(context, { name, mime, bytes }) {
  const fileKey = `exports/${context.actor.id}/${randomUUID()}`;
  await saveFile(context, { fileKey, bytes, mime });
  return createDownloadLink(context, { fileKey, name, mime });
}

export function publishCsv(context, { name, columns, rows }) {
  return publishFile(context, {
    name,
    mime: 'text/csv',
    bytes: Buffer.from(toCsv({ columns, rows })),
  });
}
