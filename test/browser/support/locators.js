/** Screens below the focused one stay in the DOM, so text locators must exclude them. */
export function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getExactText(page, text) {
  return getVisibleText(page, text, { exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getTaskCard(page, { reference }) {
  return page.getByRole('button', { name: reference });
}

export function getCurrentStep(page) {
  return page.getByRole('listitem').and(page.locator('[aria-current="step"]'));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** FlashList recycles its rows, so the DOM order is not the order on screen. */
export function readTextsFromTop(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent),
  );
}

/** An attached document's row, unlike an upload's, is a button that shows a page count. */
export function getDocumentRows(page, name = '') {
  return page.getByRole('button', { name: /\d+ pages? · / }).filter({ hasText: name });
}
