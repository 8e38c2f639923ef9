import type { ClubGrade, ClubPredicate, ClubResultDraft, Term } from '@rehal/domain';
import { useState } from 'react';
import { askUser, toast } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import { useSaveClubResults } from '../../services/clubs/results';
import { problemOf } from '../../services/requests';

type GradeChanges = Record<string, ClubGrade | null>;

/** Only what was changed is held and sent, so saving over a newer grid keeps the other advisor's rows. */
export function useGridForm(clubId: string, term: Term, draft: ClubResultDraft | null) {
  const { t } = useWords('clubs');
  const command = useSaveClubResults();
  const [unsent, setUnsent] = useState<{ revision: number; grades: GradeChanges } | null>(null);
  const work = unsent ?? { revision: draft?.revision ?? 0, grades: {} };
  const grades: GradeChanges = { ...draft?.grades, ...work.grades };
  const change = (changes: GradeChanges) => setUnsent({ ...work, grades: { ...work.grades, ...changes } });
  useLeaveGuard(unsent !== null);

  async function send(publish: boolean, revision = work.revision): Promise<void> {
    try {
      const saved = await command.run({ club_id: clubId, term, publish, revision, grades: work.grades });
      // What was tapped while the save was on its way is still unsent.
      setUnsent((latest) => (latest && latest !== unsent ? { ...latest, revision: saved.revision } : null));
      toast(t(publish ? 'results.published' : 'common:saved'));
    } catch (error) {
      const { reason, facts } = problemOf(error);
      if (reason !== 'stale') throw error;
      if (await askUser({ title: t('results.staleAsk'), body: t('results.staleBody'), confirm: t('common:overwrite') }))
        await send(publish, Number(facts.revision));
    }
  }

  return {
    grades,
    change,
    send,
    busy: command.busy,
    isDirty: unsent !== null,
    /** A sentence that the advisor wrote is kept. A suggested one follows the predicate. */
    grade: (members: readonly { id: string }[], predicate: ClubPredicate) =>
      change(Object.fromEntries(members.map(({ id }) => [id, { predicate, sentence: grades[id]?.sentence ?? null }]))),
  };
}
