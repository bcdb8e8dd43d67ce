import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

export async function downloadBytes({ url }) {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** Resolves to the text of each page. */
export async function downloadPdfPages(link) {
  return (await extractText(await downloadBytes(link))).text;
}

export async function downloadCsvRows(link) {
  return parse(Buffer.from(await downloadBytes(link)), { bom: true, columns: true });
}

export function sumColumnPaise(rows, header) {
  return rows.reduce((totalPaise, row) => totalPaise + Math.round(Number(row[header]) * 100), 0);
}
