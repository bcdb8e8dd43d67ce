import { getStateName } from '@dasti/domain/indianStates';
import { toIstDate } from '@dasti/domain/istDates';
import { readStatementRecords } from './statementRecords.js';

const TEXT_KEYS = [
  'serial',
  'entry',
  'date',
  'originalSerial',
  'reference',
  'recipientName',
  'recipientGstin',
  'placeOfSupply',
  'sac',
];
const AMOUNT_KEYS = [
  'taxablePaise',
  'cgstPaise',
  'sgstPaise',
  'igstPaise',
  'courtFeePaise',
  'totalPaise',
];

function buildRow(taxDocument, t) {
  const { kind, serial, issuedAt, originalInvoice, reference, recipient, placeOfSupply } =
    taxDocument;
  const sign = kind === 'creditNote' ? -1 : 1;
  return {
    serial,
    entry: t(`paperwork:entry.${kind}`),
    date: toIstDate(issuedAt),
    originalSerial: originalInvoice?.serial,
    reference,
    recipientName: recipient.name,
    recipientGstin: recipient.gstin,
    placeOfSupply: `${placeOfSupply}-${getStateName(placeOfSupply)}`,
    sac: taxDocument.supplier.sac,
    ...Object.fromEntries(AMOUNT_KEYS.map((key) => [key, sign * taxDocument[key]])),
  };
}

/** The month's invoices, then its credit notes with negative amounts, each in serial order. */
export async function readInvoiceRegister({ db }, month, t) {
  const taxDocuments = await readStatementRecords(
    db.collection('taxDocuments').where('month', '==', month).orderBy('serial'),
  );
  const buildRows = (kind) =>
    taxDocuments
      .filter((taxDocument) => taxDocument.kind === kind)
      .map((taxDocument) => buildRow(taxDocument, t));
  return {
    columns: [...TEXT_KEYS, ...AMOUNT_KEYS].map((key) => ({
      key,
      header: t(`paperwork:column.${key}`),
    })),
    rows: [...buildRows('invoice'), ...buildRows('creditNote')],
  };
}
