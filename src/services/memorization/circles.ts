import { byName, type HifzProgress, type Student, type StudyCircle } from '@rehal/domain';
import { useMemo } from 'react';
import { useSession } from '../../context/session';
import { derive, together, type Loadable } from '../../utils/loadable';
import { useCommand, useReport } from '../commands';
import { useList, useRecord } from '../reads';
import { studentsById } from '../school/queries';
import { circlesOfTeacher, everyCircle, progressOfCircle } from './queries';

export interface CircleMember {
  id: string;
  student: Student;
  progress: HifzProgress;
}

const inNameOrder = (circles: StudyCircle[]) => [...circles].sort(byName);

export const useEveryCircle = (isWanted = true) =>
  derive(useList(everyCircle, isWanted ? { archived: false } : null), inNameOrder);

export function useOwnCircles() {
  const { id, roles } = useSession().account;
  return derive(
    useList(circlesOfTeacher, roles.includes('teacher') ? { teacher_ids: id, archived: false } : null),
    inNameOrder,
  );
}

/** A teacher's own circles; for staff, all of them. */
export function useCircles() {
  const { role, account } = useSession();
  const seesAll = role === 'staff' || !account.roles.includes('teacher');
  const [all, own] = [useEveryCircle(seesAll), useOwnCircles()];
  return seesAll ? all : own;
}

/** Until the record loads, a teacher's own circle comes from the list that Home prefetched. */
export function useCircle(id: string): Loadable<StudyCircle> {
  const record = useRecord('circles', id);
  const ownCircle = useOwnCircles().data?.find((circle) => circle.id === id);
  return record.data || record.error?.reason === 'not-found' ? record : { ...record, data: ownCircle };
}

const getActiveByName = (students: Student[]) => students.filter(({ active }) => active).sort(byName);

export const useCircleStudents = (circle: StudyCircle) =>
  derive(useList(studentsById, { id: circle.student_ids }), getActiveByName);

/** `useCircleStudents`, each with their progress. */
export function useCircleMembers(circle: StudyCircle): Loadable<CircleMember[]> {
  const read = together({
    students: useList(studentsById, { id: circle.student_ids }),
    progresses: useList(progressOfCircle, { circle_id: circle.id }),
  });
  const { students, progresses } = read.data ?? {};
  const data = useMemo(
    () =>
      students &&
      getActiveByName(students).flatMap((student) => {
        const progress = progresses?.find(({ id }) => id === student.id);
        return progress ? [{ id: student.id, student, progress }] : [];
      }),
    [students, progresses],
  );
  return { ...read, data };
}

export const useSaveCircle = () => useCommand('saveCircle', ['circles', 'memorization_progress']);
export const useMoveToCircle = () => useCommand('moveToCircle', ['circles', 'memorization_progress']);
export const useCloseCircle = () => useCommand('closeCircle', ['circles', 'memorization_progress']);
export const useCircleExport = () => useReport('exportCircleMonth');
