import {
  portionOfRecital,
  rangeOfStretch,
  usualRecitalKind,
  holdingsOf,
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
import { useRemoveRecitalLog, useSaveRecital } from '../../../services/memorization/progress';
import { newId } from '../../../utils/newId';
import { useHifzWords } from '../useHifzWords';
import { usePortion } from './usePortion';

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
  const remove = useRemoveRecitalLog();
  const typed = { note: stored?.note ?? '', examiner: stored?.examiner ?? account.name, score: stored?.score ?? '' };
  const form = useSavingForm({
    schema: memorizationCommands.saveRecital.input,
    initial: {
      id: stored?.id ?? newId(),
      revision: stored?.revision ?? 0,
      student_id: student.id,
      date: stored?.date ?? today,
      kind: stored?.kind ?? kind ?? usualRecitalKind(holdingsOf(progress)),
      material_id: stored?.material_id ?? null,
      ranges: [],
      items: [],
      grade: stored?.grade ?? 'A',
      ...typed,
    },
    save: save.run,
    onSaved(_, values) {
      const undo = { label: t('common:undo'), onPress: () => remove.run({ id: values.id, student_id: student.id }) };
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
      if (!stored) range.replace();
    },
    chooseMaterial(id: string | null) {
      if (id === values.material_id) return;
      form.set('material_id', id);
      range.replace();
    },
    send(grade: RecitalGrade, submit = form.submit) {
      form.set('ranges', material ? [] : range.portion.map(rangeOfStretch));
      form.set('items', material ? range.portion : []);
      form.set('grade', grade);
      submit();
    },
    /** A few taps are not worth a question. Typed text and a failed entry are. */
    async close() {
      const hasTyped = values.note !== typed.note || values.examiner !== typed.examiner || values.score !== typed.score;
      if ((hasTyped || form.problem || form.saving) && !(await confirmDiscard())) return;
      onClose();
    },
  };
}
