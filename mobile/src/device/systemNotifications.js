import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'notices';

// Without a handler, an alert that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks when the first alert is due, so that the user sees the reason. */
async function ensurePermission() {
  // `status` is no guide: Android 13 reports 'denied' before the user has ever been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows an alert now, replacing any with the same `id`. `channelName` is Android's label. */
export async function showLocalNotification({ id, title, body, data, channelName }) {
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if (!(await ensurePermission())) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Calls `onTap(data)` for each tapped alert, including the one that launched the app. */
export function watchNotificationTaps(onTap) {
  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function dismissLocalNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}
