import { toIstMonth } from '@dasti/domain/istDates';
import { buildTaxAmounts, formatSerial, getSerialSeries } from '@dasti/domain/taxDocuments';
import { GrpcStatus } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { readRecord } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';
import { toSale } from './toSale.js';

/** Concurrent jobs of one instance would only abort each other on the counter document. */
const limitCounterAccess = pLimit(1);

/** The counter and the document change in one transaction, so serials have no gap or repeat. */
function createTaxDocument(context, path, fields) {
  return runTransaction(context, async (unit) => {
    const series = getSerialSeries(fields.kind, fields.issuedAt);
    const counter = await unit.get(`serialCounters/${series}`);
    const lastNumber = (counter?.lastNumber ?? 0) + 1;
    const taxDocument = { ...fields, serial: formatSerial(series, lastNumber) };
    unit.set(`serialCounters/${series}`, { lastNumber });
    unit.create(path, taxDocument);
    return taxDocument;
  });
}

/** Resolves to the tax document `id`, whether this call or an earlier one issued it. */
async function issueOnce(context, id, fields) {
  const path = `taxDocuments/${id}`;
  try {
    return await limitCounterAccess(createTaxDocument, context, path, fields);
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return readRecord(context.db.doc(path));
  }
}

async function readSale({ db }, { taskId, paymentId }) {
  const [payment, task] = await Promise.all([
    readRecord(db.doc(`payments/${paymentId}`)),
    readRecord(db.doc(`tasks/${taskId}`)),
  ]);
  const advocate = await readRecord(db.doc(`users/${payment.advocateId}`));
  return toSale({ payment, task, advocate });
}

/**
 * Runs as a job after the payment's commit, so it can neither slow nor fail the payment. Without
 * `sale`, it reads the records as they are now.
 */
export async function issueInvoice(context, { taskId, paymentId, sale }) {
  const { advocateId, reference, quote, paidAt, court, service, recipient } =
    sale ?? (await readSale(context, { taskId, paymentId }));
  const { supplier } = context.settings;
  // With no address on record, the place of supply is the supplier's location.
  const placeOfSupply = recipient.stateCode ?? supplier.stateCode;

  return issueOnce(context, paymentId, {
    kind: 'invoice',
    issuedAt: paidAt,
    month: toIstMonth(paidAt),
    taskId,
    reference,
    advocateId,
    paymentId,
    court,
    service,
    supplier,
    recipient,
    placeOfSupply,
    gstRate: quote.gstRate,
    originalInvoice: null,
    ...buildTaxAmounts({ ...quote, supplierStateCode: supplier.stateCode, placeOfSupply }),
  });
}

/** Takes its parties and its kind of GST from the invoice, which it issues first if it is missing. */
export async function issueCreditNote(context, { taskId, paymentId, refundId }) {
  const { db } = context;
  const {
    id: _id,
    serial,
    ...invoice
  } = (await readRecord(db.doc(`taxDocuments/${paymentId}`))) ??
  (await issueInvoice(context, { taskId, paymentId }));
  const refund = await readRecord(db.doc(`refunds/${refundId}`));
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
