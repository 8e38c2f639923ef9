import { SCHOOL_ID, usualYearChoices } from '@rehal/domain';
import { CAST, classId, lessonId, studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import * as queries from '../../src/services/school/queries';
import { EMPLOYEES, EVERYONE, FAMILY, queryRow, STAFF, type AccessTable } from './table';

const academic_year = '2026/2027';
const today = '2027-01-11';
const class_id = classId(1);
const student = studentId(1, 1);
const newClass = { id: 'x-2', name: 'X-2', grade_level: 10, homeroom_teacher_id: CAST.teacher.id };

export const school: AccessTable = {
  collections: {
    school: { arrange: () => SCHOOL_ID, allowed: EVERYONE },
    classes: { arrange: () => class_id, allowed: EVERYONE },
    sessions: { arrange: () => lessonId(1, 1, 1), allowed: EVERYONE },
    students: { arrange: () => student, allowed: [...EMPLOYEES, ...FAMILY] },
  },
  queries: [
    queryRow(queries.classesOfYear, { academic_year }, EVERYONE),
    queryRow(queries.oneOpenClass, { academic_year, archived: false }, EVERYONE),
    queryRow(queries.lessonsOfClass, { class_id }, EVERYONE),
    queryRow(queries.lessonsOfTeacher, { teacher_id: CAST.teacher.id, academic_year }, EVERYONE),
    queryRow(queries.oneLesson, { academic_year }, EVERYONE),
    queryRow(queries.studentsById, { id: [student] }, [...EMPLOYEES, ...FAMILY]),
    queryRow(queries.studentsById, { id: [student, studentId(2, 1)] }, [...EMPLOYEES, 'parent']),
    queryRow(queries.studentsById, { id: [student, studentId(2, 2)] }, EMPLOYEES),
    queryRow(queries.studentsEverInClass, { class_ids: class_id }, EMPLOYEES),
    queryRow(queries.studentsMatching, { search_keys: 'aisyah' }, EMPLOYEES),
    queryRow(queries.childrenOfParent, { parent_ids: CAST.parent.id }, EMPLOYEES),
    queryRow(queries.oneStudent, { active: true }, EMPLOYEES),
  ],
  commands: {
    editSchool: { arrange: () => ({ name: 'MA Darul Ulum', bank_accounts: [], zone: 'WITA' }), allowed: STAFF },
    saveSubject: { arrange: () => ({ name: 'Fiqih', replaces: 'Fikih' }), allowed: STAFF },
    dropSubject: {
      async arrange({ as }) {
        await as('staff').run('saveSubject', { name: 'Tafsir', replaces: null });
        return { name: 'Tafsir' };
      },
      allowed: STAFF,
    },
    saveClassroom: { arrange: () => newClass, allowed: STAFF },
    editClassroom: { arrange: () => ({ id: class_id, name: 'X-A' }), allowed: STAFF },
    archiveClassroom: {
      arrange: async ({ as }) => ({ id: (await as('staff').run('saveClassroom', newClass)).id }),
      allowed: STAFF,
    },
    placeLesson: {
      arrange: () => ({
        id: 'moved',
        replaces: lessonId(1, 2, 1),
        class_id,
        subject: 'Fikih',
        teacher_id: CAST.teacher.id,
        weekday: 2,
        start: '15:00',
        end: '16:00',
      }),
      allowed: STAFF,
    },
    endLesson: { arrange: () => ({ id: lessonId(1, 1, 1) }), allowed: STAFF },
    registerStudent: {
      arrange: () => ({
        id: 'new',
        name: 'Zaid',
        nis: '270001',
        nisn: '',
        gender: 'L',
        birth_place: '',
        birth_date: '',
        address: '',
        class_id,
        from: today,
        parent: { kind: 'new', name: 'Haris', login_id: '080000009999' },
      }),
      allowed: STAFF,
    },
    editStudent: { arrange: () => ({ id: student, name: 'Aisyah Hakim', nis: '260199' }), allowed: STAFF },
    moveStudent: { arrange: () => ({ id: student, class_id: classId(2), from: today }), allowed: STAFF },
    releaseStudent: { arrange: () => ({ id: student, last_day: today }), allowed: STAFF },
    switchSemester: {
      async arrange({ db, plan }) {
        await db.ref('school', SCHOOL_ID).update({ semester: 1, terms: plan.settings.terms.slice(0, -1) });
        return { academic_year, semester: 2 };
      },
      allowed: STAFF,
    },
    getYearCensus: { arrange: () => ({ class_ids: [class_id], student_ids: [student] }), allowed: STAFF },
    beginYear: {
      arrange: ({ plan }) => ({ academic_year: '2027/2028', ...usualYearChoices(plan.classes), keeps_timetable: true }),
      allowed: STAFF,
    },
  },
  media: {
    school: {
      async arrange({ as }) {
        const logo_url = await as('staff').upload('school', SCHOOL_ID, boardPicture(1, 40, 40));
        await as('staff').run('editSchool', { logo_url });
        return logo_url;
      },
      uploaders: STAFF,
      readers: EVERYONE,
    },
  },
};
