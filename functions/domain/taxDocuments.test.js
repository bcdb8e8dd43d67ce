import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quoteFees } from './fees.js';
import { getIstInstant } from './istDates.js';
import { buildTaxAmounts, formatSerial, getSerialSeries } from './taxDocuments.js';

const QUOTE = quoteFees({ baseFeePaise: 300_00, courtFeePaise: 50_00 });

test.each([
  ['2027-03-31', '23:59', 'DI2627'],
  ['2027-04-01', '00:00', 'DI2728'],
])('an invoice of %s %s IST is in series %s', (date, time, expectedSeries) => {
  expect(getSerialSeries('invoice', getIstInstant(date, time))).toBe(expectedSeries);
});

test('a nine-digit sequence number fits 16 characters', () => {
  expect(formatSerial('DI2627', 999_999_999)).toHaveLength(16);
});

test('GST within the state is split into CGST and SGST, outside the court fee', () => {
  expect(buildTaxAmounts({ ...QUOTE, supplierStateCode: '07', placeOfSupply: '07' })).toMatchObject(
    {
      taxablePaise: 330_00,
      cgstPaise: 29_70,
      sgstPaise: 29_70,
      igstPaise: 0,
      courtFeePaise: 50_00,
      totalPaise: 439_40,
    },
  );
});

test('GST across states is IGST', () => {
  expect(buildTaxAmounts({ ...QUOTE, supplierStateCode: '07', placeOfSupply: '09' })).toMatchObject(
    {
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 59_40,
    },
  );
});

test('every whole-rupee price gives equal CGST and SGST and the quoted total', () => {
  const property = fc.property(fc.nat(100_000), fc.nat(10_000_00), (rupees, courtFeePaise) => {
    const quote = quoteFees({ baseFeePaise: rupees * 100, courtFeePaise });
    const amounts = buildTaxAmounts({ ...quote, supplierStateCode: '07', placeOfSupply: '07' });
    expect(amounts).toMatchObject({ sgstPaise: amounts.cgstPaise, totalPaise: quote.totalPaise });
  });
  fc.assert(property, { seed: 1 });
});
