import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import NewTaskProvider, { NewTaskContext } from '../components/advocate/NewTaskProvider';
import { useRestoreInterruptedTask } from '../hooks/useTaskRestoration';
import { useUnreadNotices } from '../hooks/useUnreadNotices';
import { ACCOUNT_ROUTES } from '../screens/account/accountRoutes';
import HomeScreen from '../screens/advocate/HomeScreen';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'Home', component: HomeScreen, path: '', titleKey: 'advocate:home.title', icon: 'home' },
  {
    name: 'Billing',
    getComponent: () => require('../screens/advocate/BillingScreen').default,
    path: 'billing',
    titleKey: 'billing:title',
    icon: 'receipt',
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

function AdvocateTabs() {
  const { t } = useTranslation('advocate');
  const { unreadCount } = useUnreadNotices();
  const startTask = useContext(NewTaskContext);
  useRestoreInterruptedTask();
  return (
    <RoleTabs
      routes={TABS}
      eyebrow={t('role')}
      badges={{ Inbox: unreadCount }}
      centerAction={{ label: t('postTask'), icon: 'add', onPress: startTask }}
    />
  );
}

function TabsScreen() {
  return (
    <NewTaskProvider>
      <AdvocateTabs />
    </NewTaskProvider>
  );
}

const ROUTES = [
  { name: 'Tabs', component: TabsScreen, routes: TABS },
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
  {
    name: 'Messages',
    getComponent: () => require('../screens/shared/MessagesScreen').default,
    path: 'tasks/:taskId/messages',
    titleKey: 'task:messages.title',
  },
  ...ACCOUNT_ROUTES,
];

export default function AdvocateNavigator() {
  return <RoleStack routes={ROUTES} />;
}
