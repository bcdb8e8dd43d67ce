import { PAISE_PER_RUPEE } from './money.js';

const GST_PERCENT = 18;
const PLATFORM_FEE_PERCENT = 10;

function assertPaise(name, value) {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`${name} must be a non-negative integer, received ${value}.`);
  }
}

function calculateGst(taxablePaise) {
  return Math.round((taxablePaise * GST_PERCENT) / 100);
}

/** Rounds half up to a whole rupee. */
function calculatePlatformFee(baseFeePaise) {
  const rupees = (baseFeePaise * PLATFORM_FEE_PERCENT) / (100 * PAISE_PER_RUPEE);
  return Math.round(rupees) * PAISE_PER_RUPEE;
}

/** Returns the fields of a FeeQuote. `lines` exclude GST, and the court fee carries none. */
export function quoteFees({ baseFeePaise, courtFeePaise }) {
  assertPaise('baseFeePaise', baseFeePaise);
  assertPaise('courtFeePaise', courtFeePaise ?? 0);

  const platformFeePaise = calculatePlatformFee(baseFeePaise);
  const lines = [
    { code: 'service', label: 'Service fee', amountPaise: baseFeePaise },
    { code: 'platform', label: 'Platform fee', amountPaise: platformFeePaise },
  ];
  if (courtFeePaise > 0) {
    lines.push({ code: 'court', label: 'Court fee', amountPaise: courtFeePaise });
  }
  const gstPaise = calculateGst(baseFeePaise + platformFeePaise);
  const totalPaise = lines.reduce((sum, line) => sum + line.amountPaise, gstPaise);
  return { lines, gstPaise, totalPaise, gstRate: GST_PERCENT / 100 };
}

/** Returns the quote's lines with GST included. They sum to `totalPaise`. */
export function getGstInclusiveLines({ lines, gstPaise }) {
  const serviceGstPaise = calculateGst(lines.find(({ code }) => code === 'service').amountPaise);
  const gstByCode = { service: serviceGstPaise, platform: gstPaise - serviceGstPaise, court: 0 };
  return lines.map((line) => ({ ...line, amountPaise: line.amountPaise + gstByCode[line.code] }));
}
