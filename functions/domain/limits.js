import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const BACKUP_CODE_LENGTH = 20;

export const CANCELLATION_WINDOW_MS = 10 * MINUTE_MS;
export const AUTO_CONFIRM_DELAY_MS = 48 * HOUR_MS;
export const AUTO_CONFIRM_REMINDER_LEAD_MS = 24 * HOUR_MS;
export const PAYMENT_CONFIRMATION_TIMEOUT_MS = 15 * MINUTE_MS;
export const ABANDONED_DATA_TTL_MS = 30 * DAY_MS;

export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_DOCUMENT_COUNT = 10;
export const MAX_DRAFT_COUNT = 100;
export const MAX_REQUEST_BYTES = 128 * 1024;
export const MAX_PAGE_SIZE = 100;
export const CHART_MONTH_COUNT = 6;
export const DEFAULT_COURT_FEE_CAP_PAISE = 10_000_00;

/** Measured in grapheme clusters, as the on-screen counters are. */
export const MAX_TEXT_LENGTHS = {
  fullName: 100,
  caseNumber: 40,
  caseTitle: 300,
  courtRoom: 100,
  instructions: 500,
  partyToServe: 300,
  papersToCopy: 300,
  filingNumber: 40,
  message: 1000,
  reason: 500,
  billingAddress: 300,
  bankReference: 40,
};
