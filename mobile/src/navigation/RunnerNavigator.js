import { useTranslation } from 'react-i18next';

import { useAssignedTasks } from '../hooks/runner/useAssignedTasks';
import { useInboxBadge } from '../hooks/inbox/useUnreadNotices';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';
import { RUNNER_DETAIL_ROUTES, RUNNER_TABS } from './runnerRoutes';

function RunnerTabs() {
  const { t } = useTranslation('runner');
  const inboxBadge = useInboxBadge();
  // Keeps the device's copy of the day's work current, whichever tab is open.
  useAssignedTasks();
  return <RoleTabs routes={RUNNER_TABS} eyebrow={t('role')} badges={{ Inbox: inboxBadge }} />;
}

const ROUTES = [
  { name: 'Tabs', component: RunnerTabs, routes: RUNNER_TABS },
  ...RUNNER_DETAIL_ROUTES,
];

export default function RunnerNavigator() {
  return <RoleStack routes={ROUTES} />;
}
