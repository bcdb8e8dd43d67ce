export default {
  court: { TIS_HAZARI: 'Tis Hazari', ROHINI: 'Rohini', PATIALA_HOUSE: 'Patiala House' },
  serviceCategory: {
    processingFee: 'Processing Fee',
    certifiedCopy: 'Certified Copy',
    eFiling: 'E-Filing',
  },
  service: {
    PF: 'Processing Fee',
    PF_RC: 'Processing Fee with RC',
    CC: 'Certified Copy',
    EF_FRESH: 'E-Filing: fresh filing',
    EF_IA: 'E-Filing: interim application',
    EF_MISC: 'E-Filing: miscellaneous application',
  },
  status: {
    draft: 'Draft',
    posted: 'Posted',
    accepted: 'Accepted',
    on_the_way: 'On the way',
    at_court: 'At court',
    submitted: 'Submitted',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  blockerReason: {
    registry_objection: 'Registry objection',
    counter_closed: 'Counter closed',
    papers_missing: 'Papers missing',
    cannot_attend: 'Cannot attend',
  },
  feeLine: { service: 'Service fee', platform: 'Platform fee', court: 'Court fee' },
};
