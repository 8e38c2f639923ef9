import {
  portionOfRecital,
  rangeOfStretch,
  usualRecitalKind,
  type HifzProgress,
  type OtherMaterial,
  type Recital,
  type RecitalGrade,
  type RecitalKind,
  type Student,
} from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import { confirmDiscard, toast } from '../../../components';
import { useToday } from '../../../context/school';
import { useSession } from '../../../context/session';
import { useSavingForm } from '../../../hooks/useSavingForm';
import { getHoldings } from '../../../services/memorization/holdings';
import { useSaveRecital } from '../../../services/memorization/progress';
import { newId } from '../../../utils/newId';
import { useHifzWords } from '../useHifzWords';
import { usePortion } from './usePortion';
import { useUndoRecital } from './useUndoRecital';

const TEXT_FIELDS = ['note', 'examiner', 'score'] as const;

export interface RecitalSubject {
  student: Student;
  progress: HifzProgress;
  materials: OtherMaterial[];
  /** The log to correct. Without one, the entry is new. */
  stored?: Recital;
  kind?: RecitalKind;
  onClose: () => void;
}

export function useRecitalForm({ student, progress, materials, stored, kind, onClose }: RecitalSubject) {
  const { t, outcome } = useHifzWords();
  const { account } = useSession();
  const today = useToday();
  const save = useSaveRecital();
  const undoRecital = useUndoRecital(progress);
  const initialText = {
    note: stored?.note ?? '',
    examiner: stored?.examiner ?? account.name,
    score: stored?.score ?? '',
  };
  const form = useSavingForm({
    schema: memorizationCommands.saveRecital.input,
    initial: {
      id: stored?.id ?? newId(),
      revision: stored?.revision ?? 0,
      student_id: student.id,
      date: stored?.date ?? today,
      kind: stored?.kind ?? kind ?? usualRecitalKind(getHoldings(progress)),
      material_id: stored?.material_id ?? null,
      ranges: [],
      items: [],
      grade: stored?.grade ?? 'A',
      ...initialText,
    },
    save: save.run,
    onSaved(_, values) {
      const undo = { label: t('common:undo'), onPress: () => undoRecital(values) };
      onClose();
      toast(`${student.name}: ${outcome(values).label}`, stored ? undefined : undo);
    },
  });
  const { values } = form;
  const material = materials.find(({ id }) => id === values.material_id) ?? null;
  const range = usePortion(progress, material, values.kind, stored && portionOfRecital(stored));

  return {
    form,
    material,
    range,
    chooseKind(next: RecitalKind) {
      form.set('kind', next);
      if (!stored) range.replacePortion();
    },
    chooseMaterial(id: string | null) {
      if (id === values.material_id) return;
      form.set('material_id', id);
      range.replacePortion();
    },
    submitWithGrade(grade: RecitalGrade, submit = form.submit) {
      // If the response is lost, the refetched progress suggests the next portion. A retry must resend this one.
      range.freezePortion();
      form.set('ranges', material ? [] : range.portion.map(rangeOfStretch));
      form.set('items', material ? range.portion : []);
      form.set('grade', grade);
      if (values.kind !== 'tasmi') {
        // These fields are hidden for other kinds, so their validation errors could not be seen or corrected.
        form.set('examiner', initialText.examiner);
        form.set('score', initialText.score);
      }
      submit();
    },
    /** Asks for confirmation when a text field was edited, or when a save failed or is pending. */
    async requestClose() {
      const hasEditedText = TEXT_FIELDS.some((name) => values[name] !== initialText[name]);
      if ((hasEditedText || form.problem || form.saving) && !(await confirmDiscard())) return;
      onClose();
    },
  };
}
