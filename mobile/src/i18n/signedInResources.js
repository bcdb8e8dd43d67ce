/** The translations that load with the signed-in screens. */
export const SIGNED_IN_RESOURCES = {
  en: {
    account: require('../locales/en/account.json'),
    advocate: require('../locales/en/advocate.json'),
    earnings: require('../locales/en/earnings.json'),
    files: require('../locales/en/files.json'),
    inbox: require('../locales/en/inbox.json'),
    operator: require('../locales/en/operator.json'),
    runner: require('../locales/en/runner.json'),
    task: require('../locales/en/task.json'),
    terms: require('@dasti/domain/locales/en/terms').default,
    notices: require('@dasti/domain/locales/en/notices').default,
    errors: {
      ...require('../locales/en/errors/file.json'),
      ...require('../locales/en/errors/money.json'),
      ...require('../locales/en/errors/paperwork.json'),
      ...require('../locales/en/errors/task.json'),
    },
  },
  hi: {
    account: require('../locales/hi/account.json'),
    advocate: require('../locales/hi/advocate.json'),
    earnings: require('../locales/hi/earnings.json'),
    files: require('../locales/hi/files.json'),
    inbox: require('../locales/hi/inbox.json'),
    operator: require('../locales/hi/operator.json'),
    runner: require('../locales/hi/runner.json'),
    task: require('../locales/hi/task.json'),
    terms: require('@dasti/domain/locales/hi/terms').default,
    notices: require('@dasti/domain/locales/hi/notices').default,
    errors: {
      ...require('../locales/hi/errors/file.json'),
      ...require('../locales/hi/errors/money.json'),
      ...require('../locales/hi/errors/paperwork.json'),
      ...require('../locales/hi/errors/task.json'),
    },
  },
};
