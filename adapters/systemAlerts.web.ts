import type { InboxItem } from '@rehal/domain';
import type * as Native from './systemAlerts';

/** A browser can alert only while its tab is open. */
export const systemAlerts: typeof Native.systemAlerts = () => {
  // Phone browsers raise notifications only through a service worker, which this app does not have.
  const isAvailable = 'Notification' in window && !/Android|Mobile/.test(navigator.userAgent);
  let onTap: ((item: InboxItem) => void) | null = null;
  return {
    enable: async () => isAvailable && (await Notification.requestPermission()) === 'granted',
    async raise(item, { title, body }) {
      if (!isAvailable || Notification.permission !== 'granted') return;
      new Notification(title, { body, tag: item.id }).onclick = () => {
        window.focus();
        onTap?.(item);
      };
    },
    onTap(open) {
      onTap = open;
      return () => (onTap = null);
    },
  };
};
