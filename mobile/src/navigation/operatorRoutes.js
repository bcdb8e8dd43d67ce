import { ACCOUNT_ROUTES } from '../screens/account/accountRoutes';
import { INBOX_ROUTE, MESSAGES_ROUTE, PROFILE_ROUTE } from './sharedRoutes';

const WIDE = { wide: true };

/** The drawer's entries. A section is a top-level screen: it shows the menu button, not Back. */
export const OPERATOR_SECTIONS = [
  {
    name: 'NeedsAttention',
    getComponent: () => require('../screens/operator/NeedsAttentionScreen').default,
    path: '',
    titleKey: 'operator:sections.attention',
    icon: 'alert-circle',
    options: WIDE,
  },
  {
    name: 'ReviewQueue',
    getComponent: () => require('../screens/operator/ReviewQueueScreen').default,
    path: 'reviews',
    titleKey: 'operator:sections.reviewQueue',
    icon: 'id-card',
  },
  {
    name: 'TaskOversight',
    getComponent: () => require('../screens/operator/TaskOversightScreen').default,
    path: 'tasks',
    titleKey: 'operator:sections.oversight',
    icon: 'briefcase',
  },
  {
    name: 'Disputes',
    getComponent: () => require('../screens/operator/DisputesScreen').default,
    path: 'disputes',
    titleKey: 'operator:sections.disputes',
    icon: 'flag',
  },
  {
    name: 'Payouts',
    getComponent: () => require('../screens/operator/PayoutsScreen').default,
    path: 'payouts',
    titleKey: 'operator:sections.payouts',
    icon: 'wallet',
    startsGroup: true,
  },
  {
    name: 'Books',
    getComponent: () => require('../screens/operator/BooksScreen').default,
    path: 'books',
    titleKey: 'operator:sections.books',
    icon: 'bar-chart',
    options: WIDE,
  },
  {
    name: 'FeeTable',
    getComponent: () => require('../screens/operator/FeeTableScreen').default,
    path: 'fees',
    titleKey: 'operator:sections.fees',
    icon: 'pricetags',
  },
  {
    name: 'CourtCalendar',
    getComponent: () => require('../screens/operator/CourtCalendarScreen').default,
    path: 'calendar',
    titleKey: 'operator:sections.calendar',
    icon: 'calendar',
    options: WIDE,
    startsGroup: true,
  },
  {
    name: 'People',
    getComponent: () => require('../screens/operator/PeopleScreen').default,
    path: 'people',
    titleKey: 'operator:sections.people',
    icon: 'people',
  },
  {
    name: 'AuditLog',
    getComponent: () => require('../screens/operator/AuditLogScreen').default,
    path: 'audit-log',
    titleKey: 'operator:sections.audit',
    icon: 'reader',
  },
  INBOX_ROUTE,
  PROFILE_ROUTE,
];

export const OPERATOR_DETAIL_ROUTES = [
  {
    name: 'Review',
    getComponent: () => require('../screens/operator/ReviewScreen').default,
    path: 'reviews/:verificationId',
    titleKey: 'operator:review.title',
    options: WIDE,
  },
  {
    name: 'TaskDetail',
    getComponent: () => require('../screens/operator/OperatorTaskScreen').default,
    path: 'tasks/:taskId',
    titleKey: 'operator:oversight.taskTitle',
    options: WIDE,
  },
  MESSAGES_ROUTE,
  {
    name: 'Person',
    getComponent: () => require('../screens/operator/PersonScreen').default,
    path: 'people/:userId',
    titleKey: 'operator:person.title',
    options: WIDE,
  },
  ...ACCOUNT_ROUTES,
];
