import { checkInput, type GradeCell } from '@rehal/domain';
import { gradesCommands, scoreOrBlank } from '@rehal/domain/grades/commands';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { toast } from '../../components';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useEnterScores, type ScoreSheet } from '../../services/grades/grades';

/** The form holds only the cells that were typed in. The rest follow what is stored. */
export function useScoreForm({ assessment, rows }: ScoreSheet) {
  const { t, show } = useWords('grades');
  const enter = useEnterScores(assessment.class_id);
  const form = useSavingForm({
    schema: gradesCommands.enterScores.input,
    initial: { assessment_id: assessment.id, cells: [] },
    keepAs: `scores/${useSession().account.id}/${assessment.id}`,
    // A cell kept on the device may belong to a student who has since left the grid.
    save: (values) =>
      enter.run({ ...values, cells: values.cells.filter((cell) => rows.some(({ id }) => id === cell.student_id)) }),
    onSaved: () => {
      forget();
      toast(t('common:saved'));
    },
  });
  const { cells } = form.values;
  const gradeOf = (id: string) => rows.find((row) => row.id === id)?.entry ?? null;
  const revisionOf = (id: string) => gradeOf(id)?.revision ?? 0;
  const textOf = (grade: GradeCell | null) => (grade && grade.score !== null ? show.number(grade.score) : '');

  function forget() {
    form.set('cells', []);
    form.discard();
  }

  function saveOnly(chosen: typeof cells) {
    form.set('cells', chosen);
    form.submit();
  }

  function type(student_id: string, score: string) {
    const others = cells.filter((cell) => cell.student_id !== student_id);
    const isAsStored = score === textOf(gradeOf(student_id));
    form.set('cells', isAsStored ? others : [...others, { student_id, score, revision: revisionOf(student_id) }]);
  }
  const latestType = useRef(type);
  useLayoutEffect(() => {
    latestType.current = type;
  });

  const lines = rows.map(({ id, name, entry }) => {
    const cell = cells.find(({ student_id }) => student_id === id);
    if (!cell) return { id, name, value: textOf(entry) };
    const checked = checkInput(scoreOrBlank, cell.score);
    const isOvertaken = checked.ok && entry !== null && entry.revision > cell.revision && entry.score !== checked.value;
    return {
      id,
      name,
      value: String(cell.score),
      error: checked.ok ? undefined : show.problem(checked.problems[0]),
      note: isOvertaken ? t('conflict.cell', { score: textOf(entry) || '–' }) : undefined,
    };
  });
  const overtaken = lines.filter(({ note }) => note).map(({ id }) => id);

  return {
    form,
    lines,
    forget,
    onType: useCallback((id: string, typed: string) => latestType.current(id, typed), []),
    hasConflict: overtaken.length > 0,
    keepTheirs: () => saveOnly(cells.filter(({ student_id }) => !overtaken.includes(student_id))),
    keepMine: () => saveOnly(cells.map((cell) => ({ ...cell, revision: revisionOf(cell.student_id) }))),
  };
}
