import { PDF_MIME } from '@dasti/domain/fileRules';
import pLimit from 'p-limit';
import * as z from 'zod/mini';
import { readRecord, readRecords } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { readFile } from '../files/fileStore.js';
import { getTranslator } from '../notices/translate.js';
import { readTaskForAction } from '../tasks/taskStore.js';
import { readCallerLanguage } from './callerLanguage.js';
import { publishFile, recordExport } from './exportFile.js';

/** Bounds the number of receipts that one instance holds in memory. */
const limitRendering = pLimit(2);

async function publishFilingRecord(context, task) {
  const taskReference = context.db.doc(`tasks/${task.id}`);
  const [documents, statusEvents, receipt, language, { renderFilingRecord }] = await Promise.all([
    readRecords(taskReference.collection('documents').orderBy('uploadedAt')),
    readRecords(taskReference.collection('statusEvents')),
    readRecord(taskReference.collection('receipts').doc(task.receiptId)),
    readCallerLanguage(context),
    import('./pdf/renderFilingRecord.js'),
  ]);
  const receiptBytes = await readFile(context, receipt.fileKey);
  const bytes = await renderFilingRecord(
    { task, documents, statusEvents, receipt, receiptBytes, createdAt: context.clock.now() },
    getTranslator(language),
  );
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
