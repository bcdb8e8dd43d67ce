import { buildTaxAmounts, formatSerial, getSerialSeries } from '@dasti/domain/taxDocuments';
import pLimit from 'p-limit';
import { readRecord } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';

/** Concurrent jobs of one instance would only abort each other on the counter document. */
const limitCounterAccess = pLimit(1);

/** The counter and the document change in one transaction, so serials have no gap or repeat. */
function issueOnce(context, id, fields) {
  const issueDocument = async (unit) => {
    const issuedDocument = await unit.get(`taxDocuments/${id}`);
    if (issuedDocument) return issuedDocument;

    const series = getSerialSeries(fields.kind, fields.issuedAt);
    const counter = await unit.get(`serialCounters/${series}`);
    const lastNumber = (counter?.lastNumber ?? 0) + 1;
    const taxDocument = { ...fields, serial: formatSerial(series, lastNumber) };
    unit.set(`serialCounters/${series}`, { lastNumber });
    unit.create(`taxDocuments/${id}`, taxDocument);
    return taxDocument;
  };
  return limitCounterAccess(() => runTransaction(context, issueDocument));
}

/** Runs as a job after the payment's commit, so it can neither slow nor fail the payment. */
export async function issueInvoice(context, { taskId, paymentId }) {
  const { db, settings } = context;
  const [payment, task] = await Promise.all([
    readRecord(db.doc(`payments/${paymentId}`)),
    readRecord(db.doc(`tasks/${taskId}`)),
  ]);
  const { advocateId, reference, quote, paidAt, month } = payment;
  const { billing, fullName } = await readRecord(db.doc(`users/${advocateId}`));
  const { supplier } = settings;
  // With no address on record, the place of supply is the supplier's location.
  const placeOfSupply = billing?.stateCode ?? supplier.stateCode;

  return issueOnce(context, paymentId, {
    kind: 'invoice',
    issuedAt: paidAt,
    month,
    taskId,
    reference,
    advocateId,
    paymentId,
    court: task.court,
    service: task.service,
    supplier,
    recipient: billing ?? { name: fullName, address: null, stateCode: null, gstin: null },
    placeOfSupply,
    gstRate: quote.gstRate,
    originalInvoice: null,
    ...buildTaxAmounts({ ...quote, supplierStateCode: supplier.stateCode, placeOfSupply }),
  });
}

/** Takes its parties and its kind of GST from the invoice, which it issues first if it is missing. */
export async function issueCreditNote(context, { taskId, paymentId, refundId }) {
  const { id: _id, serial, ...invoice } = await issueInvoice(context, { taskId, paymentId });
  const refund = await readRecord(context.db.doc(`refunds/${refundId}`));
  const { supplier, placeOfSupply } = invoice;

  await issueOnce(context, refundId, {
    ...invoice,
    kind: 'creditNote',
    issuedAt: refund.createdAt,
    month: refund.month,
    originalInvoice: { serial, issuedAt: invoice.issuedAt },
    ...buildTaxAmounts({ ...refund, supplierStateCode: supplier.stateCode, placeOfSupply }),
  });
}
