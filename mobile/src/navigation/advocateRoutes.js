import { ACCOUNT_ROUTES } from '../screens/account/accountRoutes';
import HomeScreen from '../screens/advocate/HomeScreen';
import { INBOX_ROUTE, MESSAGES_ROUTE, PROFILE_ROUTE } from './sharedRoutes';

export const ADVOCATE_TABS = [
  { name: 'Home', component: HomeScreen, path: '', titleKey: 'advocate:home.title', icon: 'home' },
  {
    name: 'Billing',
    getComponent: () => require('../screens/advocate/BillingScreen').default,
    path: 'billing',
    titleKey: 'billing:title',
    icon: 'receipt',
  },
  INBOX_ROUTE,
  PROFILE_ROUTE,
];

export const ADVOCATE_DETAIL_ROUTES = [
  {
    name: 'DraftCourt',
    getComponent: () => require('../screens/advocate/DraftCourtScreen').default,
    path: 'drafts/:taskId/court',
    titleKey: 'wizard:title',
  },
  {
    name: 'DraftService',
    getComponent: () => require('../screens/advocate/DraftServiceScreen').default,
    path: 'drafts/:taskId/service',
    titleKey: 'wizard:title',
  },
  {
    name: 'DraftCase',
    getComponent: () => require('../screens/advocate/DraftCaseScreen').default,
    path: 'drafts/:taskId/case',
    titleKey: 'wizard:title',
  },
  {
    name: 'DraftDocuments',
    getComponent: () => require('../screens/advocate/DraftDocumentsScreen').default,
    path: 'drafts/:taskId/documents',
    titleKey: 'wizard:title',
  },
  {
    name: 'FeeReview',
    getComponent: () => require('../screens/advocate/FeeReviewScreen').default,
    path: 'drafts/:taskId/review',
    titleKey: 'payment:title',
  },
  {
    name: 'TaskDetail',
    getComponent: () => require('../screens/advocate/TaskDetailScreen').default,
    path: 'tasks/:taskId',
    titleKey: 'advocate:task.title',
  },
  MESSAGES_ROUTE,
  ...ACCOUNT_ROUTES,
];
