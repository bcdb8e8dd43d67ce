import { PDF_MIME } from '@dasti/domain/fileRules';
import { appendPdf } from './appendPdf.js';
import {
  COLORS,
  drawFittedImage,
  finishPdf,
  reserveHeight,
  startPdf,
  writeField,
  writeHeading,
  writeText,
} from './layout.js';
import { toPageImage } from './toPageImage.js';

function writeCase(pdf, task, t) {
  writeHeading(pdf, t('paperwork:record.caseHeading'));
  writeField(pdf, t('paperwork:column.caseTitle'), task.caseTitle);
  writeField(pdf, t('paperwork:column.caseNumber'), task.caseNumber);
  writeField(pdf, t('paperwork:record.cnr'), task.cnr);
  writeField(pdf, t('paperwork:column.court'), t(`terms:court.${task.court}`));
  writeField(pdf, t('paperwork:record.courtRoom'), task.courtRoom);
  writeField(pdf, t('paperwork:column.service'), t(`terms:service.${task.service}`));
  writeField(pdf, t('paperwork:record.filingNumber'), task.filingNumber);
  if (task.copyReadyDate) {
    writeField(
      pdf,
      t('paperwork:record.copyReadyDate'),
      t('paperwork:record.date', { date: task.copyReadyDate }),
    );
  }
  writeField(pdf, t('paperwork:record.runner'), task.runnerFirstName);
}

function writeSteps(pdf, statusEvents, t) {
  writeHeading(pdf, t('paperwork:record.stepsHeading'));
  for (const { to, at } of statusEvents) {
    writeField(pdf, t(`terms:status.${to}`), t('paperwork:record.instant', { at }));
  }
}

function writeFile(pdf, { name, pageCount, uploadedAt, sha256, replacedByDocumentId }, t) {
  const captionStyle = { size: 9, color: COLORS.secondary };
  reserveHeight(pdf, 60);
  writeText(pdf, name, { isBold: true });
  writeText(
    pdf,
    t('paperwork:record.fileFacts', { count: pageCount, at: uploadedAt }),
    captionStyle,
  );
  if (replacedByDocumentId) writeText(pdf, t('paperwork:record.replaced'), captionStyle);
  writeText(pdf, `SHA-256 ${sha256}`, captionStyle);
  pdf.y += 8;
}

function startRecord({ task, documents, statusEvents, receipt, createdAt }, t) {
  const pdf = startPdf({
    brand: t('paperwork:record.brand'),
    title: t('paperwork:record.title', { reference: task.reference }),
    createdAt,
  });
  writeText(pdf, t('paperwork:record.disclaimer'), { color: COLORS.secondary });
  writeCase(pdf, task, t);
  writeSteps(pdf, statusEvents, t);
  writeHeading(pdf, t('paperwork:record.documentsHeading'));
  documents.forEach((document) => writeFile(pdf, document, t));
  // Reproduced pages keep neither the SHA-256 nor a digital signature, so the file is attached too.
  pdf.file(receipt.bytes, { name: receipt.name, type: receipt.mime });
  return pdf;
}

function finishRecord(pdf, { task, createdAt }, t) {
  return finishPdf(pdf, (pageNumber) =>
    t('paperwork:record.footer', { reference: task.reference, at: createdAt, pageNumber }),
  );
}

/** Resolves to the bytes of `record`, whose last pages are the receipt. */
export async function renderFilingRecord(record, t) {
  const { receipt } = record;
  const pdf = startRecord(record, t);
  writeHeading(pdf, t('paperwork:record.receiptHeading'));
  writeFile(pdf, receipt, t);
  if (receipt.mime === PDF_MIME) return appendPdf(await finishRecord(pdf, record, t), receipt);

  drawFittedImage(pdf.addPage(), await toPageImage(receipt.bytes));
  return finishRecord(pdf, record, t);
}

/** Resolves to the bytes of `record` with the receipt as an attachment only. */
export function renderRecordWithoutReceiptPages(record, t) {
  const pdf = startRecord(record, t);
  writeHeading(pdf, t('paperwork:record.attachedReceiptHeading'));
  writeFile(pdf, record.receipt, t);
  writeText(pdf, t('paperwork:record.attachedReceiptNote'), { color: COLORS.secondary });
  return finishRecord(pdf, record, t);
}
