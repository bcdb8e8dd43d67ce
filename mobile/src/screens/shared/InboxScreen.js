import { useTranslation } from 'react-i18next';

import { buildNoticesQuery } from '../../api/queries/notices';
import { markNoticesRead } from '../../api/writes';
import NoticeCard from '../../components/inbox/NoticeCard';
import { getNoticeTarget } from '../../components/inbox/noticeTargets';
import Button from '../../components/ui/Button';
import DataList from '../../components/ui/DataList';
import { formatPagedCount } from '../../components/ui/formatPagedCount';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useMarkAllNoticesRead } from '../../hooks/inbox/useMarkAllNoticesRead';
import { useServerNow } from '../../hooks/time/useServerNow';
import { useSession } from '../../hooks/account/useSession';
import { useUnreadNotices } from '../../hooks/inbox/useUnreadNotices';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation('inbox');
  const { user } = useSession();
  const now = useServerNow();
  const list = useLiveList(buildNoticesQuery(user.id), { persist: true });
  const { notices: unreadNotices, unreadCount, hasMore } = useUnreadNotices();
  const markAllRead = useMarkAllNoticesRead(unreadNotices);
  const countText = formatPagedCount({ count: unreadCount, hasMore });

  function openNotice(notice) {
    if (notice.readAt === null) markNoticesRead([notice]);
    const { name, params } = getNoticeTarget(notice);
    navigation.navigate(name, params);
  }

  const header = unreadCount > 0 && (
    <Row justify="space-between" gap="sm" wrap>
      <Text variant="heading">{t('unreadCount', { count: unreadCount, countText })}</Text>
      <Button
        title={t('markAllRead')}
        variant="secondary"
        icon="checkmark-done"
        compact
        onPress={markAllRead}
      />
    </Row>
  );
  return (
    <Screen scroll={false} cachedAt={list.cachedAt}>
      <DataList
        list={list}
        header={header}
        skeletonShape="cards"
        renderItem={({ item }) => <NoticeCard notice={item} now={now} onPress={openNotice} />}
        empty={{
          icon: 'notifications-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
}
