import { formatRupees } from '@dasti/domain/money';

/** A text field holds the text as typed. A choice is null until it is made. */
export const EMPTY_FORM_VALUES = {
  court: null,
  service: null,
  caseNumber: '',
  isCaseNumberPending: false,
  caseTitle: '',
  courtRoom: '',
  cnr: '',
  filingDate: null,
  instructions: '',
  courtFee: '',
  partyToServe: '',
  nextHearingDate: null,
  papersToCopy: '',
  copyCount: '',
  copyUrgency: null,
};

export function toFormValues(task) {
  const entries = Object.entries(EMPTY_FORM_VALUES).map(([name, emptyValue]) => [
    name,
    task[name] ?? emptyValue,
  ]);
  return {
    ...Object.fromEntries(entries),
    copyCount: String(task.copyCount ?? ''),
    courtFee: task.courtFeePaise > 0 ? formatRupees(task.courtFeePaise).replace(/[₹,]/g, '') : '',
  };
}

/** `service` is null until step 2 is complete. */
export function describeCourtAndService(t, { court, service }) {
  const courtName = t(`terms:court.${court}`);
  return service ? `${courtName} · ${t(`terms:service.${service}`)}` : courtName;
}

export function getDraftTitle(t, { caseTitle, caseNumber }) {
  return caseTitle.trim() || caseNumber.trim() || t('advocate:drafts.untitled');
}
