import type { ClubPredicate, ClubResultDraft, Term } from '@rehal/domain';
import { askUser, toast } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import { useSaveClubResults } from '../../services/clubs/results';
import { problemOf } from '../../services/requests';
import { useUnsavedGrades, type GradeChanges } from './useUnsavedGrades';

/** Only changed rows are held and sent, so saving over a newer revision preserves the other advisor's rows. */
export function useGridForm(clubId: string, term: Term, draft: ClubResultDraft | null) {
  const { t } = useWords('clubs');
  const command = useSaveClubResults();
  const { unsaved, setUnsaved, clearStorage } = useUnsavedGrades(clubId, term);
  const edit = unsaved ?? { revision: draft?.revision ?? 0, grades: {} };
  const grades: GradeChanges = { ...draft?.grades, ...edit.grades };
  const updateGrades = (changes: GradeChanges) => setUnsaved({ ...edit, grades: { ...edit.grades, ...changes } });
  useLeaveGuard(unsaved !== null, { onDiscard: clearStorage });

  async function saveGrades(publish: boolean, revision = edit.revision): Promise<void> {
    try {
      const saved = await command.run({ club_id: clubId, term, publish, revision, grades: edit.grades });
      // Changes made while the request was pending remain unsaved.
      setUnsaved((latest) => (latest && latest !== unsaved ? { ...latest, revision: saved.revision } : null));
      toast(t(publish ? 'results.published' : 'common:saved'));
    } catch (error) {
      const { reason, facts } = problemOf(error);
      if (reason !== 'stale') throw error;
      if (await askUser({ title: t('results.staleAsk'), body: t('results.staleBody'), confirm: t('common:overwrite') }))
        await saveGrades(publish, Number(facts.revision));
    }
  }

  /** A custom sentence is preserved. A suggested one follows the predicate. */
  function setPredicate(members: readonly { id: string }[], predicate: ClubPredicate) {
    const entries = members.map(({ id }) => [id, { predicate, sentence: grades[id]?.sentence ?? null }] as const);
    updateGrades(Object.fromEntries(entries));
  }

  return {
    grades,
    updateGrades,
    setPredicate,
    saveGrades,
    discardChanges: clearStorage,
    busy: command.busy,
    isDirty: unsaved !== null,
  };
}
