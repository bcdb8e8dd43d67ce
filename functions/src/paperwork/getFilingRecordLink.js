import { PDF_MIME } from '@dasti/domain/fileRules';
import pLimit from 'p-limit';
import * as z from 'zod/mini';
import { describeError } from '../core/describeError.js';
import { readRecord, readRecords } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { readDocuments } from '../files/documentStore.js';
import { readFile } from '../files/fileStore.js';
import { readUserTranslator } from '../i18n/translate.js';
import { readTaskForAction } from '../tasks/taskStore.js';
import { publishFile, recordExport } from './exportFile.js';

/** Bounds the number of receipts that one instance holds in memory. */
const limitRendering = pLimit(2);

async function readFilingRecord(context, task) {
  const taskReference = context.db.doc(`tasks/${task.id}`);
  const [documents, statusEvents, receipt] = await Promise.all([
    readDocuments(context, task.id),
    readRecords(taskReference.collection('statusEvents')),
    readRecord(taskReference.collection('receipts').doc(task.receiptId)),
  ]);
  const bytes = await readFile(context, receipt.fileKey);
  const createdAt = context.clock.now();
  return { task, documents, statusEvents, receipt: { ...receipt, bytes }, createdAt };
}

/** The check at upload is as lenient as a viewer. The libraries that copy pages are stricter. */
async function renderPdf({ logger }, record, t) {
  const renderer = await import('./pdf/renderFilingRecord.js');
  try {
    return await renderer.renderFilingRecord(record, t);
  } catch (error) {
    logger.warn('Receipt not reproduced', { taskId: record.task.id, error: describeError(error) });
    return renderer.renderRecordWithoutReceiptPages(record, t);
  }
}

async function publishFilingRecord(context, task) {
  const [record, t] = await Promise.all([
    readFilingRecord(context, task),
    readUserTranslator(context, context.user),
  ]);
  const bytes = await renderPdf(context, record, t);
  const name = `Filing record ${task.reference}.pdf`;
  return publishFile(context, { name, mime: PDF_MIME, bytes });
}

export const getFilingRecordLink = {
  roles: ['advocate', 'operator'],
  input: z.object({ taskId: idSchema }),
  async run(context, { taskId }) {
    const task = await readTaskForAction(context, taskId, 'exportFilingRecord');
    await recordExport(context, { action: 'exportFilingRecord', taskId });
    return limitRendering(() => publishFilingRecord(context, task));
  },
};
