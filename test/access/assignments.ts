import { courseKey, courseworkEntryId } from '@rehal/domain';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { classId, studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import * as queries from '../../src/services/assignments/queries';
import { MONDAY_MORNING, type TestSchool } from '../support/school';
import { EVERYONE, FAMILY, queryRow, type AccessTable } from './table';

const TEACHING = ['teacher', 'staff'] as const;
const id = 'zakat';
const class_id = classId(1);
const student_id = studentId(1, 1);
const submissionId = courseworkEntryId(id, student_id);
const mark = { assignment_id: id, student_id, revision: 1, score: 90, comment: 'Tepat.' };

async function assign(school: TestSchool) {
  const attachment_url = await school.as('teacher').upload('assignments', id, boardPicture(0, 40, 30));
  await school.as('teacher').run('assignWork', assignmentInput(school, { attachment_url }));
  return attachment_url;
}

async function handIn(school: TestSchool) {
  await assign(school);
  const path = await school.as('student').upload('submissions', submissionId, boardPicture(1, 40, 30));
  await school.as('student').run('handInWork', answerInput({ file_urls: [path] }));
  return path;
}

export const assignments: AccessTable = {
  collections: {
    assignments: { arrange: (school) => assign(school).then(() => id), allowed: EVERYONE },
    submissions: { arrange: (school) => handIn(school).then(() => submissionId), allowed: [...TEACHING, ...FAMILY] },
  },
  queries: [
    queryRow(queries.everyAssignment, {}, EVERYONE),
    queryRow(queries.assignmentsOfCourses, { course_key: [courseKey({ class_id, subject: 'Fikih' })] }, EVERYONE),
    queryRow(queries.assignmentsOfClasses, { class_id: [class_id] }, EVERYONE),
    queryRow(queries.assignmentsStillDue, { class_id, due_at: MONDAY_MORNING }, EVERYONE),
    queryRow(queries.submissionsOfAssignment, { assignment_id: id, class_id }, TEACHING),
    queryRow(queries.submissionsOfStudent, { student_id }, ['staff', ...FAMILY]),
    queryRow(queries.submissionsStillDue, { student_id, due_at: MONDAY_MORNING }, ['staff', ...FAMILY]),
  ],
  commands: {
    assignWork: { arrange: (school) => assignmentInput(school), allowed: TEACHING },
    withdrawAssignment: { arrange: (school) => assign(school).then(() => ({ id })), allowed: TEACHING },
    handInWork: { arrange: (school) => assign(school).then(() => answerInput()), allowed: ['student'] },
    gradeWork: { arrange: (school) => handIn(school).then(() => mark), allowed: TEACHING },
  },
  media: {
    assignments: { arrange: assign, uploaders: TEACHING, readers: EVERYONE },
    submissions: { arrange: handIn, uploaders: ['student'], readers: [...TEACHING, ...FAMILY] },
  },
};
