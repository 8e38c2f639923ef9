import { DAYS_OF_WEEK, Problem, SCHOOL_ID, searchWords, type SchoolSettings } from '@rehal/domain';
import { difference, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, read, type Database } from '../core/database';
import type { Handler, MediaPolicy } from '../core/topic';
import { renameCourseworkSubject } from '../grades/subjectRename';
import { needUploads } from '../media/uploads';
import { renameLessons } from './copiedNames';

const MOST_SUBJECTS = 100;

/** `change` gives the fields to replace. */
export const changeSchool = (
  { db, school }: ServerContext,
  change: (current: SchoolSettings, tx: Transaction) => Partial<SchoolSettings> | Promise<Partial<SchoolSettings>>,
): Promise<SchoolSettings> =>
  db.transaction(async (tx) => {
    const ref = db.ref('school', SCHOOL_ID);
    const current = (await read(ref, tx)) ?? school;
    const changed = { ...current, ...(await change(current, tx)) };
    tx.set(ref, changed);
    return changed;
  });

const anyStandingLesson = (db: Database) => db.all('sessions').where('to', '==', null).limit(1);

export const editSchool: Handler<'editSchool'> = (changes, context) =>
  changeSchool(context, async (_school, tx) => {
    const { db } = context;
    await needUploads(db, { collection: 'school', record: SCHOOL_ID }, [changes.logo_url ?? null], tx);
    const closedDays = difference(DAYS_OF_WEEK, changes.school_days ?? DAYS_OF_WEEK);
    const [lesson] = closedDays[0] ? await list(anyStandingLesson(db).where('weekday', 'in', closedDays), tx) : [];
    if (lesson) throw new Problem('day-has-lessons', { class: lesson.class_name }, 'school_days');
    return changes;
  });

const spelling = (subject: string) => searchWords(subject).join('');

export const saveSubject: Handler<'saveSubject'> = async ({ name, replaces }, context) => {
  const saved = await changeSchool(context, async ({ subjects, academic_year }, tx) => {
    const old = subjects.find((subject) => subject === replaces);
    if (old ? old === name : subjects.includes(name)) return {};
    const twin = subjects.find((subject) => subject !== old && spelling(subject) === spelling(name));
    if (twin) throw new Problem('subject-exists', { name: twin }, 'name');
    if (!old && subjects.length >= MOST_SUBJECTS) throw new Problem('too-many', { max: MOST_SUBJECTS });
    if (!old) return { subjects: [...subjects, name] };
    await renameLessons(context.db, tx, academic_year, old, name);
    return { subjects: subjects.map((subject) => (subject === old ? name : subject)) };
  });
  // Too many for the transaction. A repeated command finishes what a cut one left.
  if (replaces && !saved.subjects.includes(replaces))
    await renameCourseworkSubject(context.db, saved.academic_year, replaces, name);
  return saved;
};

export const dropSubject: Handler<'dropSubject'> = ({ name }, context) =>
  changeSchool(context, async ({ subjects }, tx) => {
    const [lesson] = await list(anyStandingLesson(context.db).where('subject', '==', name), tx);
    if (lesson) throw new Problem('subject-in-use', { class: lesson.class_name });
    return { subjects: without(subjects, name) };
  });

export const logoPolicy: MediaPolicy<SchoolSettings> = {
  mayUpload: ({ isStaff }, _school, id) => isStaff && id === SCHOOL_ID,
  mayRead: () => true,
  pathsOf: (school) => [school.logo_url],
};
