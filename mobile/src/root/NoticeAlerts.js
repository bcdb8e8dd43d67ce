import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { markNoticesRead } from '../api/writes';
import { describeNotice } from '../components/inbox/describeNotice';
import { getNoticeTarget } from '../components/inbox/noticeTargets';
import {
  dismissLocalNotifications,
  showLocalNotification,
  watchNotificationTaps,
} from '../device/systemNotifications';
import { useUnreadNotices } from '../hooks/inbox/useUnreadNotices';
import { logWarning } from '../store/logWarning';

/** A thread, like a runner's progress, has one notice that is written again with a later `createdAt`. */
function getOccurrenceKey(notice) {
  return `${notice.id}@${notice.createdAt}`;
}

/** Raises a local notification for each notice that arrives while the app is running. */
export default function NoticeAlerts() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { notices, isLive } = useUnreadNotices();
  const seenKeysRef = useRef(new Set());
  const startCutoffRef = useRef(null);

  const showAlert = useEffectEvent(({ id, kind, taskId, params }) => {
    const route = navigation.getCurrentRoute();
    const isThreadOpen = route?.name === 'Messages' && route.params.taskId === taskId;
    if (kind === 'message_received' && isThreadOpen) return;
    showLocalNotification({
      id,
      ...describeNotice(t, { kind, params }),
      data: { id, kind, taskId },
      channelName: t('alerts.channelName'),
    }).catch((error) => logWarning('Showing a local notification failed.', error));
  });

  const openNotice = useEffectEvent((notice) => {
    markNoticesRead([notice]);
    const { name, params } = getNoticeTarget(notice);
    if (notice.taskId) navigation.navigate(name, params);
    else linkTo('/inbox');
  });

  useEffect(() => {
    if (!isLive) return;
    // The badge announces the notices from before this start: those of the first snapshot, and the
    // older ones that enter the page as newer ones are read.
    startCutoffRef.current ??= notices[0]?.createdAt ?? 0;
    for (const notice of notices.filter(({ createdAt }) => createdAt > startCutoffRef.current)) {
      if (seenKeysRef.current.has(getOccurrenceKey(notice))) continue;
      seenKeysRef.current.add(getOccurrenceKey(notice));
      showAlert(notice);
    }
  }, [notices, isLive]);

  useEffect(() => {
    const stopWatchingTaps = watchNotificationTaps((notice) => openNotice(notice));
    return () => {
      stopWatchingTaps();
      dismissLocalNotifications();
    };
  }, []);

  return null;
}
