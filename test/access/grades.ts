import { courseworkEntryId } from '@rehal/domain';
import { classId, studentId } from '../../dev/school/cast';
import { assessmentInput } from '../../dev/school/grades';
import { assessmentsOfCourse, gradesOfAssessment, gradesOfStudent } from '../../src/services/grades/queries';
import type { TestSchool } from '../support/school';
import { EVERYONE, FAMILY, queryRow, type AccessTable } from './table';

const TEACHING = ['teacher', 'staff'] as const;
const TERM = { academic_year: '2026/2027', semester: 2 } as const;
const class_id = classId(1);
const student_id = studentId(1, 1);
const scores = { assessment_id: 'quiz', cells: [{ student_id, revision: 0, score: 80 }] };

const define = async (school: TestSchool) =>
  (await school.as('teacher').run('defineAssessment', assessmentInput(school))).id;

async function score(school: TestSchool) {
  await define(school);
  await school.as('teacher').run('enterScores', scores);
  return courseworkEntryId('quiz', student_id);
}

export const grades: AccessTable = {
  collections: {
    assessments: { arrange: define, allowed: EVERYONE },
    grades: { arrange: score, allowed: [...TEACHING, ...FAMILY] },
  },
  queries: [
    queryRow(assessmentsOfCourse, { class_id, subject: 'Fikih', ...TERM }, EVERYONE),
    queryRow(gradesOfAssessment, { assessment_id: 'quiz', class_id }, TEACHING),
    queryRow(gradesOfStudent, { student_id, ...TERM }, ['staff', ...FAMILY]),
  ],
  commands: {
    defineAssessment: { arrange: (school) => assessmentInput(school), allowed: TEACHING },
    discardAssessment: { arrange: (school) => score(school).then(() => ({ id: 'quiz' })), allowed: TEACHING },
    enterScores: { arrange: (school) => define(school).then(() => scores), allowed: TEACHING },
  },
};
