import {
  isLessonHeld,
  Problem,
  sameTerm,
  termOf,
  termSpan,
  type Coursework,
  type Lesson,
  type Student,
  type Term,
} from '@rehal/domain';
import { allowIf } from '../core/caller';
import type { CallerContext, ServerContext } from '../core/context';
import { list, need } from '../core/database';

type CourseInTerm = Term & Pick<Coursework, 'class_id' | 'subject'>;

export async function lessonsOfCourse({ db, school, today }: ServerContext, course: CourseInTerm): Promise<Lesson[]> {
  const lessons = await list(
    db.all('sessions').where('class_id', '==', course.class_id).where('subject', '==', course.subject),
  );
  return lessons.filter((lesson) => isLessonHeld(lesson, school, course, today));
}

export async function mayTeach(context: CallerContext, course: CourseInTerm): Promise<boolean> {
  const { caller, isStaff } = context;
  if (isStaff || !caller.roles.includes('teacher')) return isStaff;
  return (await lessonsOfCourse(context, course)).some((lesson) => lesson.teacher_id === caller.id);
}

export const mustTeach = async (context: CallerContext, course: CourseInTerm): Promise<void> =>
  allowIf(await mayTeach(context, course));

export const everInClass = ({ db }: ServerContext, classId: string): Promise<Student[]> =>
  list(db.all('students').where('class_ids', 'array-contains', classId));

/** What a new assessment or assignment keeps for good. */
export async function newCoursework(
  { db, school, now, today }: ServerContext,
  id: string,
  course: CourseInTerm,
): Promise<Omit<Coursework, 'revision'>> {
  const room = await need(db.ref('classes', course.class_id));
  if (room.academic_year !== course.academic_year || !school.terms.some((term) => sameTerm(term, course)))
    throw new Problem('class-of-another-year', {}, 'class_id');
  const end = termSpan(school, course).to;
  return {
    id,
    class_id: room.id,
    class_name: room.name,
    subject: course.subject,
    ...termOf(course),
    set_on: end !== null && end < today ? end : today,
    created_at: now,
  };
}
