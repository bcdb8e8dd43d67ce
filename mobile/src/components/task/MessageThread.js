import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/account/useSession';
import Button from '../ui/Button';
import DataList from '../ui/DataList';
import MessageBubble from './MessageBubble';

const ANCHORED_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

/** `messages` is a useLiveList result with the newest message first. */
export default function MessageThread({ task, messages, canSend }) {
  const { t } = useTranslation('task');
  const { actor } = useSession();
  const listRef = useRef(null);
  const oldestFirst = useMemo(() => [...messages.items].reverse(), [messages.items]);
  // The operator is not a party, and reads the thread from the advocate's side.
  const outgoingSenderId = actor.role === 'operator' ? task.advocateId : actor.id;

  function getSenderName(senderId) {
    if (senderId === actor.id) return t('messages.you');
    return senderId === task.advocateId ? task.advocateName : task.runnerFirstName;
  }

  const renderMessage = ({ item }) => (
    <MessageBubble
      message={item}
      senderName={getSenderName(item.senderId)}
      isOutgoing={item.senderId === outgoingSenderId}
    />
  );
  const earlierButton = (
    <Button
      title={t('messages.showEarlier')}
      variant="ghost"
      icon="chevron-up"
      compact
      onPress={messages.loadMore}
    />
  );
  return (
    <DataList
      ref={listRef}
      list={messages}
      items={oldestFirst}
      skeletonShape="thread"
      renderItem={renderMessage}
      header={messages.hasMore ? earlierButton : null}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('messages.emptyTitle'),
        message: canSend ? t('messages.emptyMessage') : null,
      }}
      maintainVisibleContentPosition={ANCHORED_TO_BOTTOM}
      onKeyboardDidShow={() => listRef.current.scrollToEnd()}
      onEndReached={undefined}
      ListFooterComponent={null}
    />
  );
}
