import { useTranslation } from 'react-i18next';

import { useAssignedTasks } from '../hooks/runner/useAssignedTasks';
import { useFeed } from '../hooks/runner/useFeed';
import { useInboxBadge, useUnreadNotices } from '../hooks/inbox/useUnreadNotices';
import CacheGate from './CacheGate';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';
import { RUNNER_DETAIL_ROUTES, RUNNER_TABS } from './runnerRoutes';

function RunnerTabs() {
  const { t } = useTranslation('runner');
  const inboxBadge = useInboxBadge();
  return <RoleTabs routes={RUNNER_TABS} eyebrow={t('role')} badges={{ Inbox: inboxBadge }} />;
}

const ROUTES = [
  { name: 'Tabs', component: RunnerTabs, routes: RUNNER_TABS },
  ...RUNNER_DETAIL_ROUTES,
];

export default function RunnerNavigator() {
  // This also keeps the device's copy of the day's work current, whichever tab is open.
  const lists = [useUnreadNotices(), useAssignedTasks(), useFeed()];
  return (
    <CacheGate lists={lists}>
      <RoleStack routes={ROUTES} />
    </CacheGate>
  );
}
