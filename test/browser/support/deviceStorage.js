/** Resolves to every key and value that the app has stored, as one string. */
export function readStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
