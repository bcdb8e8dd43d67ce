import { ACCOUNT_ROUTES } from '../screens/account/accountRoutes';
import FeedScreen from '../screens/runner/FeedScreen';
import { INBOX_ROUTE, MESSAGES_ROUTE, PROFILE_ROUTE } from './sharedRoutes';

export const RUNNER_TABS = [
  {
    name: 'Feed',
    component: FeedScreen,
    path: '',
    titleKey: 'runner:feed.title',
    labelKey: 'runner:feed.tab',
    icon: 'compass',
  },
  {
    name: 'MyTasks',
    getComponent: () => require('../screens/runner/MyTasksScreen').default,
    path: 'my-tasks',
    titleKey: 'runner:myTasks.title',
    icon: 'briefcase',
  },
  {
    name: 'Earnings',
    getComponent: () => require('../screens/runner/EarningsScreen').default,
    path: 'earnings',
    titleKey: 'earnings:title',
    icon: 'wallet',
  },
  INBOX_ROUTE,
  PROFILE_ROUTE,
];

export const RUNNER_DETAIL_ROUTES = [
  {
    name: 'TaskDetail',
    getComponent: () => require('../screens/runner/RunnerTaskScreen').default,
    path: 'tasks/:taskId',
    titleKey: 'runner:taskTitle',
  },
  MESSAGES_ROUTE,
  ...ACCOUNT_ROUTES,
];
