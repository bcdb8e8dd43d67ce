import { getButton } from './locators.js';

export async function acceptTask(page) {
  await getButton(page, 'Accept').click();
  await getButton(page, 'Yes, accept').click();
}

/** `buttonName` is "I am on the way" or "I am at court". */
export async function confirmTravelStep(page, buttonName) {
  await getButton(page, buttonName).click();
  await getButton(page, 'Yes, tell the advocate').click();
}
