/** What an invoice states about a `payment`, the `task` that it posted and the `advocate` who paid. */
export function toSale({ payment, task, advocate }) {
  const { advocateId, reference, quote, paidAt } = payment;
  const recipient = advocate.billing ?? {
    name: advocate.fullName,
    address: null,
    stateCode: null,
    gstin: null,
  };
  return {
    advocateId,
    reference,
    quote,
    paidAt,
    court: task.court,
    service: task.service,
    recipient,
  };
}
