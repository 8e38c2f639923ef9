import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/services';
import { refreshShown } from '../../hooks/useRefreshWhenShown';
import type { Alert } from '../../services/ports';
import { useCache } from '../../services/reads';
import { useOpenItem } from './useOpenItem';

export function useAlerts() {
  const { notifier } = useServices();
  const cache = useCache();
  const openItem = useOpenItem();
  const receive = useEffectEvent(({ opened }: Alert) => {
    if (opened) return openItem(opened);
    cache.refresh('notifications');
    void refreshShown({ onlyIfStale: true });
  });
  useEffect(() => {
    // The inbox works whatever the answer.
    notifier.register().catch(() => null);
    return notifier.onReceive((alert) => receive(alert));
  }, [notifier]);
}
