import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import NewTaskProvider, { NewTaskContext } from '../components/advocate/NewTaskProvider';
import { useAdvocateTasks } from '../hooks/advocate/useAdvocateTasks';
import { useLocalDrafts } from '../hooks/advocate/useLocalDrafts';
import { useInboxBadge, useUnreadNotices } from '../hooks/inbox/useUnreadNotices';
import { ADVOCATE_DETAIL_ROUTES, ADVOCATE_TABS } from './advocateRoutes';
import CacheGate from './CacheGate';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';

function AdvocateTabs() {
  const { t } = useTranslation('advocate');
  const inboxBadge = useInboxBadge();
  const startTask = useContext(NewTaskContext);
  return (
    <RoleTabs
      routes={ADVOCATE_TABS}
      eyebrow={t('role')}
      badges={{ Inbox: inboxBadge }}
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
  { name: 'Tabs', component: TabsScreen, routes: ADVOCATE_TABS },
  ...ADVOCATE_DETAIL_ROUTES,
];

export default function AdvocateNavigator() {
  const localDraftList = { isReadingCache: !useLocalDrafts().isLoaded };
  const lists = [
    localDraftList,
    useUnreadNotices(),
    useAdvocateTasks('drafts'),
    useAdvocateTasks('active'),
  ];
  return (
    <CacheGate lists={lists}>
      <RoleStack routes={ROUTES} />
    </CacheGate>
  );
}
