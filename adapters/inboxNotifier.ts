import { inboxWords, type InboxItem, type Instant } from '@rehal/domain';
import { AppState } from 'react-native';
import { storedLanguage } from '../src/locales/language';
import { callCommand } from '../src/services/calls';
import type { Firebase } from '../src/services/firebase';
import { fetchList } from '../src/services/firestoreReads';
import { newInInbox } from '../src/services/notifications/queries';
import type { Alert, Notifier } from '../src/services/ports';
import { withinLimit } from '../src/services/requests';
import { deviceSlot } from '../src/utils/deviceSlot';
import { newId } from '../src/utils/newId';
import { systemAlerts } from './systemAlerts';

// Each check is a billed read, for every phone that has the app open.
const FOREGROUND_CHECK_MS = 120_000;

/** With no push vendor, the phone checks its own inbox and raises local notifications. */
export function inboxNotifier(firebase: Firebase): Notifier {
  const { auth, firestore } = firebase;
  const handlers = new Set<(alert: Alert) => void>();
  let checking: Promise<void> | null = null;

  async function raiseNewItems() {
    await auth.authStateReady();
    const user_id = auth.currentUser?.uid;
    if (!user_id) return;
    const newestSeen = deviceSlot<Instant>(`alerted/${user_id}`);
    const since = await newestSeen.read();
    const items = await withinLimit(() => fetchList(firestore, newInInbox, { user_id, created_at: since ?? '' }));
    await newestSeen.write(items[0]?.created_at ?? since ?? '');
    // What was already waiting at the first check is not news.
    const news = since === null ? [] : items.filter((item) => !item.read);
    const language = await storedLanguage();
    for (const item of news) await system.raise(item, inboxWords(item, language));
    if (news.length > 0) handlers.forEach((handler) => handler({ opened: null }));
  }

  // A failed check needs no message: the next one covers the same items.
  const check = () =>
    (checking ??= raiseNewItems()
      .catch(() => undefined)
      .finally(() => (checking = null)));
  const system = systemAlerts(check);

  return {
    register: async () => ((await system.enable()) ? `inbox:${auth.currentUser?.uid}` : null),
    onReceive(handler) {
      handlers.add(handler);
      const checkIfOpen = () => AppState.currentState === 'active' && void check();
      const timer = setInterval(checkIfOpen, FOREGROUND_CHECK_MS);
      const foreground = AppState.addEventListener('change', checkIfOpen);
      const stopWatchingTaps = system.onTap((opened: InboxItem) => handler({ opened }));
      checkIfOpen();
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
        foreground.remove();
        stopWatchingTaps();
      };
    },
    async send(user_id, { title, body, id = newId() }) {
      await callCommand(firebase, 'sendNotice', { id, user_id, title, body });
    },
  };
}
