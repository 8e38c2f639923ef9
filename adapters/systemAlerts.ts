import type { InboxItem, InboxWords } from '@rehal/domain';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const INBOX = 'inbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call while the entry loads: the system may start the app only to run the task. */
export function systemAlerts(checkInbox: () => Promise<void>) {
  defineTask(INBOX, () => checkInbox().then(() => BackgroundTask.BackgroundTaskResult.Success));
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    async enable(): Promise<boolean> {
      // Android 13 asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(INBOX, {
        name: 'Rehal',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      if (granted) await BackgroundTask.registerTaskAsync(INBOX, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
      return granted;
    },
    async raise(item: InboxItem, words: InboxWords): Promise<void> {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: item.id,
        content: { ...words, data: { item } },
        trigger: { channelId: INBOX },
      });
    },
    onTap(open: (item: InboxItem) => void): () => void {
      function answer(response: Notifications.NotificationResponse | null) {
        const item = response?.notification.request.content.data?.item as InboxItem | undefined;
        if (!item) return;
        Notifications.clearLastNotificationResponse();
        open(item);
      }
      // A tap may be what started the app.
      answer(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(answer);
      return () => subscription.remove();
    },
  };
}
