import { createHash } from 'node:crypto';
import {
  isNextYearTooEarly,
  leftAfter,
  movedTo,
  planNewYear,
  plusDays,
  Problem,
  shiftedYear,
  termKey,
  termSpan,
  termText,
  type CheckedInput,
  type Classroom,
  type Day,
  type Lesson,
  type NewYearPlan,
  type NextClass,
  type Student,
  type Term,
} from '@rehal/domain';
import { once } from 'es-toolkit';
import { refreshAccess } from '../accounts/access';
import { settleAuthUser } from '../accounts/authUsers';
import { refreshClubRosters } from '../clubs/rosterUpkeep';
import { audit } from '../core/audit';
import type { CommandContext } from '../core/context';
import { list, readMany } from '../core/database';
import { advanceRun } from '../core/runs';
import type { Handler } from '../core/topic';
import { throttleAuthUpdates } from '../enrolment/authThrottle';
import { withdrawLaterBills } from './leavers';
import { planEnding } from './lessonEnding';
import { openClassesOf } from './lookups';
import { withTermBegun } from './semesters';
import { changeSchool } from './settings';
import { refreshEveryTeacher } from './teacherAccess';

interface Year extends CheckedInput<'beginYear'> {
  context: CommandContext;
  term: Term;
  oldClasses: Classroom[];
  plan: NewYearPlan;
}

/** The same at every call, so that a resumed run makes nothing twice. */
const idIn = ({ academic_year }: Year, source: string) =>
  createHash('sha256').update(`${academic_year} ${source}`).digest('hex').slice(0, 24);

function classroomOf(year: Year, { key, name, grade_level, namesake }: NextClass): Classroom {
  const kept = year.keeps_timetable ? namesake : null;
  return {
    id: idIn(year, key),
    name,
    grade_level,
    homeroom_teacher_id: kept?.homeroom_teacher_id ?? null,
    homeroom_teacher_name: kept?.homeroom_teacher_name ?? null,
    academic_year: year.academic_year,
    archived: false,
  };
}

async function checkYear({ context: { db, school, today, command }, term, classes, oldClasses }: Year) {
  if (oldClasses.some(({ id }) => !classes.some((choice) => choice.class_id === id)))
    throw new Problem('classes-changed');
  const unfinishedRuns = await list(db.all('runs').where('finished', '==', false));
  const yearRuns = unfinishedRuns.filter((run) => run.command === command.name);
  const isResumed = yearRuns.some((run) => run.id.endsWith(termKey(term)));
  if (isResumed && term.academic_year === school.academic_year) return;
  if (term.academic_year !== shiftedYear(school.academic_year, 1)) throw new Problem('term-changed');
  if (yearRuns.length > 0 && !isResumed) throw new Problem('year-unfinished');
  withTermBegun(school, term, today);
  if (isNextYearTooEarly(school, today)) throw new Problem('year-too-early', { year: school.academic_year });
  // The import's remaining students would join last year's classes.
  if (unfinishedRuns.some((run) => run.command === 'runImport')) throw new Problem('import-unfinished');
}

/** Makes the classes and turns the year before anyone moves, so that nobody joins an old class meanwhile. */
async function openYear(year: Year): Promise<Day> {
  const { context, term } = year;
  const { db, today } = context;
  const rooms = year.plan.nextClasses.map((room) => classroomOf(year, room));
  const school = await changeSchool(context, async (current, tx) => {
    const made = await readMany(
      rooms.map(({ id }) => db.ref('classes', id)),
      tx,
    );
    for (const room of rooms) if (!made.some(({ id }) => id === room.id)) tx.set(db.ref('classes', room.id), room);
    if (current.academic_year === term.academic_year) return {};
    audit(context, tx, { type: 'school', id: current.id }, { academic_year: term.academic_year });
    return withTermBegun(current, term, today);
  });
  return termSpan(school, term).from;
}

async function promoteStudents(year: Year, students: Student[], firstDay: Day) {
  const { db } = year.context;
  const refs = students.map(({ id }) => db.ref('students', id));
  await db.transaction(async (tx) => {
    for (const student of await readMany(refs, tx)) {
      if (!student.active || !year.oldClasses.some(({ id }) => id === student.class_id)) continue;
      const { room } = year.plan.placeOf(student);
      const updatedStudent = room
        ? movedTo(student, classroomOf(year, room), firstDay)
        : leftAfter(student, plusDays(firstDay, -1));
      tx.set(db.ref('students', student.id), updatedStudent);
      if (!room) tx.update(db.ref('users', student.user_id), { active: false });
    }
  });
  const leavers = (await readMany(refs)).filter(({ active }) => !active);
  await throttleAuthUpdates(leavers, ({ user_id }) => settleAuthUser(year.context, user_id));
  await withdrawLaterBills(year.context, leavers);
  await refreshAccess(
    db,
    students.flatMap(({ user_id, parent_ids }) => [user_id, ...parent_ids]),
  );
}

async function carryLessons(year: Year, oldClassId: string, heir: Classroom) {
  const { context } = year;
  const { db } = context;
  await db.transaction(async (tx) => {
    const lessons = await list(db.all('sessions').where('class_id', '==', oldClassId).where('to', '==', null), tx);
    const endings = await Promise.all(
      lessons.map(async (lesson) => ({ lesson, ...(await planEnding(context, tx, lesson)) })),
    );
    for (const { lesson, write, successorFrom } of endings) {
      write();
      const copy: Lesson = {
        ...lesson,
        id: idIn(year, lesson.id),
        class_id: heir.id,
        academic_year: heir.academic_year,
        from: successorFrom,
      };
      if (year.keeps_timetable) tx.set(db.ref('sessions', copy.id), copy);
    }
  });
}

async function carryClass(year: Year, heir: NextClass, firstDay: Day) {
  if (!heir.namesake) return;
  const { id } = heir.namesake;
  await carryLessons(year, id, classroomOf(year, heir));
  const students = await list(year.context.db.all('students').where('class_ids', 'array-contains', id));
  await promoteStudents(year, students, firstDay);
}

export const beginYear: Handler<'beginYear'> = async (input, context) => {
  const term: Term = { academic_year: input.academic_year, semester: 1 };
  const oldClasses = await openClassesOf(context.db, shiftedYear(input.academic_year, -1));
  const year: Year = { ...input, context, term, oldClasses, plan: planNewYear(oldClasses, input) };
  const openYearOnce = once(() => openYear(year));
  // A step per class, and a last one for what spans the classes.
  const steps = [
    ...year.plan.nextClasses.map((room) => ({
      key: `class ${room.key}`,
      run: (firstDay: Day) => carryClass(year, room, firstDay),
    })),
    { key: 'school', run: () => refreshEveryTeacher(context.db).then(() => refreshClubRosters(context)) },
  ];
  return advanceRun(context, {
    id: termKey(term),
    label: termText(term),
    items: () => checkYear(year).then(() => steps),
    keyOf: (step) => step.key,
    chunkSize: 1,
    // Classes share parents and teachers, so concurrent transactions would contend.
    concurrency: 1,
    work: async ([step]) => step?.run(await openYearOnce()),
  });
};
