import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/account/useSession';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useUnreadThreadTaskIds } from '../../hooks/inbox/useUnreadNotices';
import Chip from '../ui/Chip';
import InfoRow from '../ui/InfoRow';

/** A row that opens the task's thread. Renders nothing while the user has no thread to read. */
export default function MessagesButton({ task }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { actor } = useSession();
  const { isAllowed } = useTaskActions(task);
  const isUnread = useUnreadThreadTaskIds().has(task.id);
  if (!task.runnerId || (actor.role === 'operator' && !task.hasDispute)) return null;

  return (
    <InfoRow
      icon={isUnread ? 'chatbubbles' : 'chatbubbles-outline'}
      tone={isUnread ? 'warning' : 'brand'}
      label={t('messages.title')}
      description={isAllowed('sendMessage') ? null : t('messages.readOnly')}
      trailing={isUnread ? <Chip tone="warning" label={t('messages.unread')} /> : null}
      onPress={() => navigation.navigate('Messages', { taskId: task.id })}
    />
  );
}
