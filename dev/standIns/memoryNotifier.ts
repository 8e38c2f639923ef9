import type { Alert, Notifier } from '../../src/services/ports';

/** Records what is sent and calls the handlers directly. */
export function memoryNotifier(): Notifier & { sent: { userId: string; title: string; body: string }[] } {
  const handlers = new Set<(alert: Alert) => void>();
  const sent: ReturnType<typeof memoryNotifier>['sent'] = [];
  return {
    sent,
    register: () => Promise.resolve('memory'),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    send(userId, { title, body }) {
      sent.push({ userId, title, body });
      handlers.forEach((handler) => handler({ opened: null }));
      return Promise.resolve();
    },
  };
}
