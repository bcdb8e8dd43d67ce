// Tax documents are in English whatever the advocate's language, since each has one issued form.
import { formatDate } from '@dasti/domain/dateFormat';
import { getStateName } from '@dasti/domain/indianStates';
import { toIstDate } from '@dasti/domain/istDates';
import terms from '@dasti/domain/locales/en/terms';
import { formatRupees } from '@dasti/domain/money';
import {
  COLORS,
  drawRule,
  finishPdf,
  startPdf,
  writeAmountRow,
  writeField,
  writeHeading,
  writeText,
} from './layout.js';

const WORDING_BY_KIND = {
  invoice: { title: 'Tax invoice', totalLabel: 'Total paid' },
  creditNote: { title: 'Credit note', totalLabel: 'Total credited' },
};

function formatIssueDate({ issuedAt }) {
  return formatDate(toIstDate(issuedAt), 'en');
}

function formatState(stateCode) {
  return stateCode && `${getStateName(stateCode)} (${stateCode})`;
}

function writeParty(pdf, heading, { name, address, stateCode, gstin }) {
  writeHeading(pdf, heading);
  writeField(pdf, 'Name', name);
  writeField(pdf, 'Address', address);
  writeField(pdf, 'State', formatState(stateCode));
  writeField(pdf, 'GSTIN', gstin ?? 'Unregistered');
}

function writeAmounts(pdf, taxDocument) {
  const { kind, lines, gstRate, cgstPaise, sgstPaise, igstPaise, courtFeePaise } = taxDocument;
  const gstPercent = Math.round(gstRate * 100);
  const writeRow = (label, amountPaise, options) =>
    writeAmountRow(pdf, label, formatRupees(amountPaise, { alwaysShowPaise: true }), options);

  writeHeading(pdf, 'Amounts');
  for (const { code, amountPaise } of lines.filter((line) => line.code !== 'court')) {
    writeRow(terms.feeLine[code], amountPaise);
  }
  writeRow('Taxable value', taxDocument.taxablePaise, { isBold: true });
  if (cgstPaise > 0) writeRow(`CGST at ${gstPercent / 2}%`, cgstPaise);
  if (sgstPaise > 0) writeRow(`SGST at ${gstPercent / 2}%`, sgstPaise);
  if (igstPaise > 0) writeRow(`IGST at ${gstPercent}%`, igstPaise);
  if (courtFeePaise > 0)
    writeRow('Court fee, on the recipient’s behalf (not taxable)', courtFeePaise);
  drawRule(pdf);
  writeRow(WORDING_BY_KIND[kind].totalLabel, taxDocument.totalPaise, { isBold: true });
}

export function renderTaxDocument(taxDocument) {
  const { kind, serial, issuedAt, originalInvoice, supplier, service, court } = taxDocument;
  const { title } = WORDING_BY_KIND[kind];
  const pdf = startPdf({ brand: 'Dasti · Court filings, by hand.', title, createdAt: issuedAt });

  writeField(pdf, 'Number', serial);
  writeField(pdf, 'Date', formatIssueDate(taxDocument));
  if (originalInvoice) {
    writeField(
      pdf,
      'Against invoice',
      `${originalInvoice.serial} of ${formatIssueDate(originalInvoice)}`,
    );
  }
  writeParty(pdf, 'Supplier', supplier);
  writeParty(pdf, 'Recipient', taxDocument.recipient);

  writeHeading(pdf, 'Supply');
  writeField(
    pdf,
    'Description',
    `Filing errand ${taxDocument.reference}: ${terms.service[service]}, ${terms.court[court]}`,
  );
  writeField(pdf, 'SAC', supplier.sac);
  writeField(pdf, 'Place of supply', formatState(taxDocument.placeOfSupply));
  writeAmounts(pdf, taxDocument);
  writeText(pdf, 'Tax is not payable on reverse charge. Issued electronically.', {
    size: 9,
    color: COLORS.secondary,
  });
  return finishPdf(
    pdf,
    (pageNumber) => `${title} ${serial} · Original for recipient · Page ${pageNumber}`,
  );
}
