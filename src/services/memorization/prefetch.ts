import { termKey } from '@rehal/domain';
import { useEffect } from 'react';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useCache, useList } from '../reads';
import { useFamilyStudents } from '../school/directory';
import { classesOfYear, studentsById } from '../school/queries';
import { circlesOfTeacher, classesAmong, everyOtherMaterial, progressOfCircle } from './queries';

/** Caches a teacher's circles, so that even the first visit waits for no request. */
export function usePrefetchOwnCircles() {
  const { account } = useSession();
  const school = useSchool();
  const cache = useCache();
  const circles = useList(circlesOfTeacher, { teacher_ids: account.id, archived: false }).data;
  useEffect(() => {
    if (!circles?.length) return;
    for (const { id, student_ids } of circles) {
      cache.ensureList(studentsById, { id: student_ids });
      cache.ensureList(progressOfCircle, { circle_id: id });
    }
    cache.ensureList(classesOfYear, { academic_year: school.academic_year });
    cache.ensureList(everyOtherMaterial, {});
    cache.ensureRecord('memorization_targets', termKey(school));
  }, [cache, circles, school]);
}

/** Caches the selected child's map and pace, so that even the first visit waits for no request. */
export function usePrefetchChildProgress() {
  const { studentId } = useSession();
  const school = useSchool();
  const cache = useCache();
  const child = useFamilyStudents().data?.find(({ id }) => id === studentId);
  useEffect(() => {
    if (!child) return;
    cache.prefetchRecord('memorization_progress', child.id);
    cache.ensureList(classesAmong, { id: [child.class_id] });
    cache.ensureRecord('memorization_targets', termKey(school));
  }, [cache, child, school]);
}
