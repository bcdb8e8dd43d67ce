import { expect } from '@playwright/test';
import { seedFees } from '../../../dev/scenarios/fees.js';
import { createAdvocate, createRunner, ensureOperator } from '../../../dev/scenarios/people.js';
import { createDraft, createTaskInStatus } from '../../../dev/scenarios/tasks.js';
import { getButton } from './locators.js';
import { readTexts } from './signIn.js';
import { test as stackTest } from './stackFixtures.js';

export { expect };
export { checkScreen } from './checkScreen.js';
export { completePaymentSheet } from './paymentSheet.js';
export { readSignInCode, readTexts, signIn } from './signIn.js';
export { DESKTOP_VIEWPORT } from './viewports.js';

/** Adds people and tasks. Playwright creates only those that a test names. */
export const test = stackTest.extend({
  /** The operator, with the fee table filled. */
  async operator({ backend }, use) {
    await seedFees(backend);
    await use(await ensureOperator(backend));
  },
  advocate: async ({ backend, operator }, use) => use(await createAdvocate(backend, { operator })),
  runner: async ({ backend, operator }, use) =>
    use(await createRunner(backend, { operator, courts: ['TIS_HAZARI', 'ROHINI'] })),

  draft: async ({ backend, advocate }, use) =>
    use(await createDraft(backend, { advocate, documents: [] })),

  /** Creates a task of `advocate` in `status`, assigned to `runner` unless it is posted. */
  createTask: ({ backend, advocate, runner }, use) =>
    use((status, options) => createTaskInStatus(backend, { advocate, runner, status, ...options })),

  openTask: ({ openApp }, use) =>
    use((user, task, options) => openApp(user, { path: `/tasks/${task.id}`, ...options })),

  /** Resolves once the draft's list of documents has loaded. */
  openDocumentsStep: ({ advocate, draft, openApp }, use) =>
    use(async ({ language = 'en', ...options } = {}) => {
      const path = `/drafts/${draft.id}/documents`;
      const page = await openApp(advocate, { path, language, ...options });
      await expect(getButton(page, readTexts(language, 'wizard').documents.next)).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      return page;
    }),

  openFeeReview: ({ advocate, openApp }, use) =>
    use((draft) => openApp(advocate, { path: `/drafts/${draft.id}/review` })),

  /** Signs the operator in at `path`. The fee table stays as it is. */
  openDesk: ({ backend, openApp }, use) =>
    use(async (path, options) => openApp(await ensureOperator(backend), { path, ...options })),
});
