import { courseworkEntryId, isAssessedIn, Problem, type GradeCell } from '@rehal/domain';
import { pick } from 'es-toolkit';
import { need, readMany } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { mustTeach } from './courses';

const scoredAmong = (grades: GradeCell[]) => grades.filter(({ score }) => score !== null).length;

export const enterScores: Handler<'enterScores'> = ({ assessment_id, cells }, context) =>
  context.db.transaction(async (tx) => {
    const { db, school } = context;
    const assessmentRef = db.ref('assessments', assessment_id);
    const gradeRef = (cell: { student_id: string }) =>
      db.ref('grades', courseworkEntryId(assessment_id, cell.student_id));
    const assessment = await need(assessmentRef, tx);
    await mustTeach(context, assessment);
    const [before, students] = await Promise.all([
      readMany(cells.map(gradeRef), tx),
      readMany(cells.map(({ student_id }) => db.ref('students', student_id))),
    ]);

    const after = cells.map(({ student_id, revision, score }): GradeCell => {
      const stored = before.find((grade) => grade.student_id === student_id) ?? null;
      if (!isNewEdit(stored, revision, { score }) && stored) return stored;
      const student = students.find(({ id }) => id === student_id);
      if (!student) throw new Problem('not-found');
      if (!stored && !isAssessedIn(assessment, student, school))
        throw new Problem('not-in-this-class', { name: student.name });

      const ref = gradeRef({ student_id });
      const grade = {
        ...pick(assessment, ['class_id', 'academic_year', 'semester', 'subject', 'name', 'weight']),
        id: ref.id,
        assessment_id,
        assessed_at: assessment.created_at,
        student_id,
        score,
        revision: revision + 1,
      };
      tx.set(ref, grade);
      return grade;
    });
    const added = scoredAmong(after) - scoredAmong(before);
    if (added !== 0) tx.update(assessmentRef, { scored_count: assessment.scored_count + added });
    return after;
  });
