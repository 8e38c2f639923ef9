import { holdingsOf, type HifzProgress, type Holdings } from '@rehal/domain';

// The query cache keeps an unchanged record's identity, so saving one entry recomputes one student.
const holdingsByProgress = new WeakMap<HifzProgress, Holdings>();

export function getHoldings(progress: HifzProgress): Holdings {
  const holdings = holdingsByProgress.get(progress) ?? holdingsOf(progress);
  holdingsByProgress.set(progress, holdings);
  return holdings;
}
