import { PAISE_PER_RUPEE } from '@dasti/domain/money';
import { stringify } from 'csv-stringify/sync';

function castNumber(number, { column }) {
  return column.endsWith('Paise') ? (number / PAISE_PER_RUPEE).toFixed(2) : String(number);
}

/**
 * `columns` are `{ key, header }`. A key that ends in `Paise` is written in rupees. The byte order
 * mark makes spreadsheets read the file as UTF-8.
 */
export function toCsv({ columns, rows }) {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets also split on these, which could start a formula in the middle of a cell.
    quoted_match: /[;\t\r\n]/,
    cast: { number: castNumber },
  });
}
