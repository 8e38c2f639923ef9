import { schoolInstant } from '@rehal/domain';
import { toast } from '../../components';
import { useSchool, useTimeOfDay, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { isOldDraft, type AgendaDraft, type DraftStatus } from '../../services/agenda/drafts/draft';
import { useCache } from '../../services/reads';
import type { Tone } from '../../theme';

const TONES: Record<DraftStatus, Tone> = { draft: 'neutral', sending: 'waiting', submitted: 'good', failed: 'bad' };

export function useStatusPill() {
  const { t } = useWords('agenda');
  return (status: DraftStatus) => ({ label: t(`status.${status}`), tone: TONES[status] });
}

export function useIsOldDraft() {
  const now = schoolInstant(useToday(), useTimeOfDay(), useSchool().zone);
  return (draft: AgendaDraft) => isOldDraft(draft, now);
}

/** Waits for an attempt to submit, confirms a success, and tells whether all of the draft arrived. */
export function useOutcome() {
  const { t } = useWords('agenda');
  const cache = useCache();
  return async (attempt: Promise<DraftStatus | undefined>) => {
    const status = await attempt;
    // Also after a failure, which may be the first news of a change made elsewhere.
    cache.refresh('agenda_entries');
    if (status === 'submitted') toast(t('sent'));
    if (status === 'draft') toast(t('sentInPart'));
    return status === 'submitted';
  };
}
