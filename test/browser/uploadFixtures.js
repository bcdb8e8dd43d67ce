import { createDraft } from '../../dev/scenarios/tasks.js';
import { test as baseTest, chooseFile, getButton } from './runnerFixtures.js';

export const test = baseTest.extend({
  draft: async ({ backend, advocate }, use) =>
    use(await createDraft(backend, { advocate, documents: [] })),

  openDocumentsStep: ({ advocate, draft, openApp }, use) =>
    use((options) => openApp(advocate, { path: `/drafts/${draft.id}/documents`, ...options })),
});

export function buildFile(name, buffer, mimeType = 'application/pdf') {
  return { name, buffer, mimeType };
}

export function chooseFiles(page, files, buttonName = 'Choose file') {
  return chooseFile(page, getButton(page, buttonName), files);
}

/** An attached document's row, unlike an upload's, is a button that shows a page count. */
export function getDocumentRows(page, name = '') {
  return page.getByRole('button', { name: /\d+ pages? · / }).filter({ hasText: name });
}
