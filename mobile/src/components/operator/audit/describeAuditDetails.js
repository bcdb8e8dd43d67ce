const AMOUNT_FIELDS = [
  'amountPaise',
  'baseFeePaise',
  'runnerPayoutPaise',
  'courtFeeCapPaise',
  'advocatePaise',
  'runnerPaise',
];

/** Returns the translated phrases for an audit entry's `details`. Internal ids are omitted. */
export function describeAuditDetails(details, t) {
  const amounts = AMOUNT_FIELDS.filter((field) => Number.isInteger(details[field])).map((field) =>
    t(`audit.amount.${field}`, { amountPaise: details[field] }),
  );
  return [
    details.code && t(`terms:service.${details.code}`),
    details.court && t(`terms:court.${details.court}`),
    details.decision && t(`verificationState.${details.decision}`),
    details.kind && t(`audit.fileKind.${details.kind}`),
    ...amounts,
  ].filter(Boolean);
}
