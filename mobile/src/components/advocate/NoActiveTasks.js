import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTaskGroupQuery } from '../../api/queries/advocate';
import { useDraftList } from '../../hooks/advocate/useDraftList';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useSession } from '../../hooks/account/useSession';
import EmptyState from '../ui/EmptyState';
import Skeleton from '../ui/Skeleton';
import { NewTaskContext } from './NewTaskProvider';

/** The empty state of the Active list. Drafts take its place when there are any. */
export default function NoActiveTasks() {
  const { t } = useTranslation('advocate');
  const { user } = useSession();
  const startTask = useContext(NewTaskContext);
  const draftList = useDraftList();
  const endedList = useLiveList(buildTaskGroupQuery(user.id, 'ended'), {
    pageSize: 1,
    persist: true,
  });
  if (draftList.drafts.length > 0) return null;
  if (draftList.status === 'loading' || endedList.status === 'loading') {
    return <Skeleton shape="cards" />;
  }

  return (
    <EmptyState
      icon="briefcase-outline"
      title={endedList.items.length > 0 ? t('home.noActiveTasks') : t('home.noTasks')}
      message={t('home.postHint')}
      action={{ title: t('postTask'), icon: 'add', onPress: startTask }}
    />
  );
}
