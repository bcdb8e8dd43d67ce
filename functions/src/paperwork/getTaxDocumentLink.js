import { DomainError } from '@dasti/domain/errors';
import { PDF_MIME } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { createDownloadLink, getBucketFile, saveFile } from '../files/fileStore.js';
import { recordExport } from './exportFile.js';

/** The PDF is rendered once and kept, so a later change of layout cannot alter an issued document. */
async function ensurePdf(context, taxDocument, fileKey) {
  const [isStored] = await (await getBucketFile(context, fileKey)).exists();
  if (isStored) return;
  const { renderTaxDocument } = await import('./pdf/renderTaxDocument.js');
  await saveFile(context, { fileKey, bytes: await renderTaxDocument(taxDocument), mime: PDF_MIME });
}

export const getTaxDocumentLink = {
  roles: ['advocate', 'operator'],
  allowSuspended: true,
  input: z.object({ taxDocumentId: idSchema }),
  async run(context, { taxDocumentId }) {
    const { db, actor } = context;
    const taxDocument = await readRecord(db.doc(`taxDocuments/${taxDocumentId}`));
    const isReader = actor.role === 'operator' || taxDocument?.advocateId === actor.id;
    if (!taxDocument || !isReader) throw new DomainError('not_found');

    const { taskId, serial } = taxDocument;
    await recordExport(context, { action: 'openTaxDocument', taskId, details: { serial } });
    const fileKey = `taxDocuments/${taxDocumentId}`;
    await ensurePdf(context, taxDocument, fileKey);
    return createDownloadLink(context, { fileKey, name: `Dasti ${serial}.pdf`, mime: PDF_MIME });
  },
};
