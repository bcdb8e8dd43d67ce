/** The translations that the sign-in screen needs. They load at start. */
export const SIGNED_OUT_RESOURCES = {
  en: () => ({
    ui: require('../locales/en/ui.json'),
    fields: require('../locales/en/fields.json'),
    signIn: require('../locales/en/signIn.json'),
    legal: require('../locales/en/legal.json'),
    errors: {
      ...require('../locales/en/errors/common.json'),
      ...require('../locales/en/errors/account.json'),
      ...require('../locales/en/errors/connection.json'),
    },
  }),
  hi: () => ({
    ui: require('../locales/hi/ui.json'),
    fields: require('../locales/hi/fields.json'),
    signIn: require('../locales/hi/signIn.json'),
    legal: require('../locales/hi/legal.json'),
    errors: {
      ...require('../locales/hi/errors/common.json'),
      ...require('../locales/hi/errors/account.json'),
      ...require('../locales/hi/errors/connection.json'),
    },
  }),
};
