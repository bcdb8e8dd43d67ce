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
  const smallPrint = { size: 9, color: COLORS.secondary };
  reserveHeight(pdf, 60);
  writeText(pdf, name, { isBold: true });
  writeText(pdf, t('paperwork:record.fileFacts', { count: pageCount, at: uploadedAt }), smallPrint);
  if (replacedByDocumentId) writeText(pdf, t('paperwork:record.replaced'), smallPrint);
  writeText(pdf, `SHA-256 ${sha256}`, smallPrint);
  pdf.y += 8;
}

/** Resolves to the bytes of the record, whose last pages are the receipt. */
export async function renderFilingRecord(
  { task, documents, statusEvents, receipt, receiptBytes, createdAt },
  t,
) {
  const { reference } = task;
  const pdf = startPdf({
    brand: t('paperwork:record.brand'),
    title: t('paperwork:record.title', { reference }),
    createdAt,
  });
  writeText(pdf, t('paperwork:record.disclaimer'), { color: COLORS.secondary });
  writeCase(pdf, task, t);
  writeSteps(pdf, statusEvents, t);
  writeHeading(pdf, t('paperwork:record.documentsHeading'));
  documents.forEach((document) => writeFile(pdf, document, t));
  writeHeading(pdf, t('paperwork:record.receiptHeading'));
  writeFile(pdf, receipt, t);

  const isPdfReceipt = receipt.mime === PDF_MIME;
  if (!isPdfReceipt) drawFittedImage(pdf.addPage(), receiptBytes);
  const recordBytes = await finishPdf(pdf, (pageNumber) =>
    t('paperwork:record.footer', { reference, at: createdAt, pageNumber }),
  );
  return isPdfReceipt ? appendPdf(recordBytes, receiptBytes, receipt.name) : recordBytes;
}
