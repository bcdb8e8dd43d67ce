/** What an invoice states about `payment` and the `task` that it posted. It holds no name. */
export function toSale({ advocateId, reference, quote, paidAt }, { court, service }) {
  return { advocateId, reference, quote, paidAt, court, service };
}
