import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMessagesQuery } from '../../api/queries/tasks';
import MessageComposer from '../../components/task/MessageComposer';
import MessageThread from '../../components/task/MessageThread';
import Banner from '../../components/ui/Banner';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useMarkThreadRead } from '../../hooks/task/useMarkThreadRead';
import { useSession } from '../../hooks/account/useSession';
import { useTask } from '../../hooks/task/useTask';
import { useTaskActions } from '../../hooks/task/useTaskActions';

function getReadOnlyKey(task, actor) {
  if (actor.role === 'operator') return 'messages.operatorView';
  return task.runnerId ? 'messages.closed' : 'messages.notOpenYet';
}

function ThreadScreen({ task }) {
  const { t } = useTranslation('task');
  const { actor } = useSession();
  const canSend = useTaskActions(task).isAllowed('sendMessage');
  const messages = useLiveList(buildMessagesQuery(task.id), { persist: true });
  const footer = canSend ? (
    <MessageComposer taskId={task.id} />
  ) : (
    <Banner tone="neutral" icon="lock-closed" message={t(getReadOnlyKey(task, actor))} />
  );
  return (
    <Screen scroll={false} cachedAt={messages.cachedAt} footer={footer}>
      <MessageThread task={task} messages={messages} canSend={canSend} />
    </Screen>
  );
}

export default function MessagesScreen({ navigation, route }) {
  const { t } = useTranslation('task');
  const taskQuery = useTask(route.params.taskId);
  const reference = taskQuery.data?.reference;
  useMarkThreadRead(route.params.taskId);

  useLayoutEffect(() => {
    if (reference) navigation.setOptions({ title: `${t('messages.title')} · ${reference}` });
  }, [navigation, reference, t]);

  if (taskQuery.data) return <ThreadScreen key={taskQuery.data.id} task={taskQuery.data} />;
  const missing = {
    icon: 'lock-closed-outline',
    title: t('messages.unavailable'),
    message: t('messages.closed'),
  };
  return (
    <Screen>
      <DataState query={taskQuery} missing={missing} skeletonShape="thread" />
    </Screen>
  );
}
