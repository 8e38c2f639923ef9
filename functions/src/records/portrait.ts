import type { Student } from '@rehal/domain';
import { allowIf, isFamilyOf, worksAtSchool } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read } from '../core/database';
import type { Handler, MediaPolicy } from '../core/topic';
import { needUploads } from '../media/uploads';

/** Staff, and the student's homeroom teacher. */
async function mayChangePortrait({ db, caller, isStaff }: CallerContext, student: Student | null): Promise<boolean> {
  if (!student || !worksAtSchool(caller)) return false;
  return isStaff || (await read(db.ref('classes', student.class_id)))?.homeroom_teacher_id === caller.id;
}

export const portraitPolicy: MediaPolicy<Student> = {
  mayUpload: mayChangePortrait,
  mayRead: ({ caller }, student) => worksAtSchool(caller) || isFamilyOf(caller, student.id),
  pathsOf: (student) => [student.photo_url],
};

export const saveStudentPortrait: Handler<'saveStudentPortrait'> = async ({ student_id, photo_url }, context) => {
  const { db } = context;
  const ref = db.ref('students', student_id);
  allowIf(await mayChangePortrait(context, await need(ref)));
  await db.transaction(async (tx) => {
    await needUploads(db, { collection: 'students', record: student_id }, [photo_url], tx);
    tx.update(ref, { photo_url });
  });
};
