import { courseKey, courseworkEntryId } from '@rehal/domain';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { classId, studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import * as queries from '../../src/services/assignments/queries';
import { MONDAY_MORNING, type TestSchool } from '../support/school';
import { EVERYONE, FAMILY, queryRow, STAFF, type AccessTable } from './table';

const TEACHING = ['teacher', 'staff'] as const;
const id = 'zakat';
const class_id = classId(1);
const student_id = studentId(1, 1);
const submissionId = courseworkEntryId(id, student_id);
const submissionKey = { assignment_id: id, student_id, revision: 1 };
const grade = { ...submissionKey, score: 90, comment: 'Tepat.' };
const correction = {
  ...submissionKey,
  text: 'Ralat',
  file_urls: [],
  submitted_day: '2027-01-11',
  submitted_time: '07:00',
};

async function createAssignment(school: TestSchool) {
  const attachment_url = await school.as('teacher').upload('assignments', id, boardPicture(0, 40, 30));
  await school.as('teacher').run('saveAssignment', assignmentInput(school, { attachment_url }));
  return attachment_url;
}

async function createSubmission(school: TestSchool) {
  await createAssignment(school);
  const path = await school.as('student').upload('submissions', submissionId, boardPicture(1, 40, 30));
  await school.as('student').run('submitAnswer', answerInput({ file_urls: [path] }));
  return path;
}

export const assignments: AccessTable = {
  collections: {
    assignments: { arrange: (school) => createAssignment(school).then(() => id), allowed: EVERYONE },
    submissions: {
      arrange: (school) => createSubmission(school).then(() => submissionId),
      allowed: [...TEACHING, ...FAMILY],
    },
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
    saveAssignment: { arrange: (school) => assignmentInput(school), allowed: TEACHING },
    deleteAssignment: {
      arrange: (school) => createSubmission(school).then(() => ({ id, confirmed_submission_count: 1 })),
      allowed: TEACHING,
    },
    submitAnswer: { arrange: (school) => createAssignment(school).then(() => answerInput()), allowed: ['student'] },
    gradeAnswer: { arrange: (school) => createSubmission(school).then(() => grade), allowed: TEACHING },
    correctAnswer: { arrange: (school) => createSubmission(school).then(() => correction), allowed: STAFF },
    deleteAnswer: { arrange: (school) => createSubmission(school).then(() => submissionKey), allowed: STAFF },
  },
  media: {
    assignments: { arrange: createAssignment, uploaders: TEACHING, readers: EVERYONE },
    submissions: { arrange: createSubmission, uploaders: ['staff', 'student'], readers: [...TEACHING, ...FAMILY] },
  },
};
