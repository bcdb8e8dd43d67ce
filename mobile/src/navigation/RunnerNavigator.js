import { useTranslation } from 'react-i18next';

import { useAssignedTasks } from '../hooks/useAssignedTasks';
import { useRestoreInterruptedTask } from '../hooks/useTaskRestoration';
import { useUnreadNotices } from '../hooks/useUnreadNotices';
import { ACCOUNT_ROUTES } from '../screens/account/accountRoutes';
import FeedScreen from '../screens/runner/FeedScreen';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';

const TABS = [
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
  {
    name: 'Inbox',
    getComponent: () => require('../screens/shared/InboxScreen').default,
    path: 'inbox',
    titleKey: 'inbox:title',
    icon: 'notifications',
  },
  {
    name: 'Profile',
    getComponent: () => require('../screens/account/ProfileScreen').default,
    path: 'profile',
    titleKey: 'account:profile.title',
    icon: 'person',
  },
];

function RunnerTabs() {
  const { t } = useTranslation('runner');
  const { unreadCount } = useUnreadNotices();
  // Keeps the device's copy of the day's work current, whichever tab is open.
  useAssignedTasks();
  useRestoreInterruptedTask();
  return <RoleTabs routes={TABS} eyebrow={t('role')} badges={{ Inbox: unreadCount }} />;
}

const ROUTES = [
  { name: 'Tabs', component: RunnerTabs, routes: TABS },
  {
    name: 'TaskDetail',
    getComponent: () => require('../screens/runner/RunnerTaskScreen').default,
    path: 'tasks/:taskId',
    titleKey: 'runner:taskTitle',
  },
  {
    name: 'Messages',
    getComponent: () => require('../screens/shared/MessagesScreen').default,
    path: 'tasks/:taskId/messages',
    titleKey: 'task:messages.title',
  },
  ...ACCOUNT_ROUTES,
];

export default function RunnerNavigator() {
  return <RoleStack routes={ROUTES} />;
}
