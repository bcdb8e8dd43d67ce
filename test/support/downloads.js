import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

export async function downloadBytes({ url }) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

/** Resolves to the text of each page. */
export async function downloadPdfPages(link) {
  return (await extractText(new Uint8Array(await downloadBytes(link)))).text;
}

/** Resolves to one object for each row, keyed by header. */
export async function downloadCsv(link) {
  return parse(await downloadBytes(link), { bom: true, columns: true });
}
