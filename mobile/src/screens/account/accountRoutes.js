// `getComponent` evaluates a screen's modules when it is first opened.
const COMMON_ROUTES = [
  {
    name: 'Privacy',
    path: 'privacy',
    titleKey: 'legal:title.privacy',
    getComponent: () => require('./LegalScreen').default,
  },
  {
    name: 'Terms',
    path: 'terms',
    titleKey: 'legal:title.terms',
    getComponent: () => require('./LegalScreen').default,
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    titleKey: 'account:deletion.title',
    getComponent: () => require('./DeleteAccountScreen').default,
  },
];

/** The routes that every role's stack includes. */
export const ACCOUNT_ROUTES = [
  {
    name: 'Verification',
    path: 'verification',
    titleKey: 'account:verification.title',
    getComponent: () => require('./VerificationScreen').default,
  },
  ...COMMON_ROUTES,
];

export const ROLE_CHOICE_ROUTES = [
  {
    name: 'RoleChoice',
    path: '',
    titleKey: 'account:roleChoice.title',
    options: { headerShown: false },
    getComponent: () => require('./RoleChoiceScreen').default,
  },
  ...COMMON_ROUTES,
];

export const SUSPENDED_ROUTES = [
  {
    name: 'Suspended',
    path: '',
    titleKey: 'account:suspended.screenTitle',
    getComponent: () => require('./SuspendedScreen').default,
  },
  {
    name: 'OwnMoney',
    path: 'money',
    titleKey: 'account:money.title',
    getComponent: () => require('./OwnMoneyScreen').default,
  },
  ...COMMON_ROUTES,
];
