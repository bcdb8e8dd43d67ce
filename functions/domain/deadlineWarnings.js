import { HOUR_MS, MINUTE_MS } from './durations.js';
import { getIstInstant } from './istDates.js';

/** Times the warnings of a court for which the operator has entered no cut-off. */
const ASSUMED_CUTOFF_TIME = '15:00';

// A warning is due `leadMs` before the cut-off, and at least `graceMs` after the status began.
const NO_RUNNER = { kind: 'no_runner_warning', leadMs: 4 * HOUR_MS, graceMs: 15 * MINUTE_MS };
const NOT_AT_COURT = { kind: 'not_at_court_warning', leadMs: 2 * HOUR_MS, graceMs: 30 * MINUTE_MS };

const WARNING_BY_STATUS = { posted: NO_RUNNER, accepted: NOT_AT_COURT, on_the_way: NOT_AT_COURT };

export function getCutoffInstant({ calendar, filingDate }) {
  return getIstInstant(filingDate, calendar?.cutoffTime ?? ASSUMED_CUTOFF_TIME);
}

export function getWarningKind({ status }) {
  return WARNING_BY_STATUS[status]?.kind ?? null;
}

/** Returns when the warning of the task's status is due, or null when that status has none. */
export function getWarningDueAt({ status, cutoffAt, postedAt, acceptedAt }) {
  const warning = WARNING_BY_STATUS[status];
  if (!warning) return null;
  return Math.max(cutoffAt - warning.leadMs, (acceptedAt ?? postedAt) + warning.graceMs);
}
