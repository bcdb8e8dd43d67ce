import { toIstMonth } from './istDates.js';
import { sumAmounts, sumCourtFee } from './settlement.js';

const FIRST_MONTH_OF_FINANCIAL_YEAR = 4;
const SERIAL_PREFIXES = { invoice: 'DI', creditNote: 'DC' };

/** Returns '2627' for an instant from April 2026 to March 2027, in IST. */
function getFinancialYearCode(instant) {
  const [year, month] = toIstMonth(instant).split('-').map(Number);
  const startYear = month >= FIRST_MONTH_OF_FINANCIAL_YEAR ? year : year - 1;
  return [startYear, startYear + 1].map((fullYear) => String(fullYear).slice(2)).join('');
}

/** Each kind of document has one series of serials for each financial year. */
export function getSerialSeries(kind, issuedAt) {
  return SERIAL_PREFIXES[kind] + getFinancialYearCode(issuedAt);
}

/** Stays within the 16 characters of CGST rule 46 for a `sequenceNumber` of up to nine digits. */
export function formatSerial(series, sequenceNumber) {
  return `${series}-${String(sequenceNumber).padStart(6, '0')}`;
}

/**
 * The amounts of an invoice or credit note. The court fee is outside the taxable value. GST is
 * CGST and SGST within the supplier's state, and IGST across states.
 */
export function buildTaxAmounts({ lines, gstPaise, supplierStateCode, placeOfSupply }) {
  const courtFeePaise = sumCourtFee(lines);
  const taxablePaise = sumAmounts(lines) - courtFeePaise;
  const igstPaise = placeOfSupply === supplierStateCode ? 0 : gstPaise;
  const cgstPaise = Math.round((gstPaise - igstPaise) / 2);
  return {
    lines,
    taxablePaise,
    cgstPaise,
    sgstPaise: gstPaise - igstPaise - cgstPaise,
    igstPaise,
    courtFeePaise,
    totalPaise: taxablePaise + gstPaise + courtFeePaise,
  };
}
