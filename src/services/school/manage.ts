import type { Classroom, CollectionName, SchoolSettings, Student } from '@rehal/domain';
import { useCommand, useLongCommand } from '../commands';
import type { Cache } from '../reads';
import { classesOfYear, lessonsOfClass } from './queries';

const keepSchool = (cache: Cache, school: SchoolSettings) => cache.putRecord('school', school.id, school);

export const useEditSchool = () => useCommand('editSchool', ['school'], keepSchool);
export const useSaveSubject = () =>
  useCommand('saveSubject', ['school', 'sessions', 'assessments', 'grades', 'assignments'], keepSchool);
export const useDropSubject = () => useCommand('dropSubject', ['school'], keepSchool);

const WITH_CLASS_NAMES: CollectionName[] = ['classes', 'sessions', 'students', 'assessments', 'assignments', 'bills'];
const cacheClassroom = (cache: Cache, room: Classroom) =>
  cache.changeList(classesOfYear, { academic_year: room.academic_year }, (rooms) => [
    ...rooms.filter(({ id }) => id !== room.id),
    room,
  ]);

export const useSaveClassroom = () => useCommand('saveClassroom', ['classes'], cacheClassroom);
export const useEditClassroom = () => useCommand('editClassroom', WITH_CLASS_NAMES, cacheClassroom);
export const useArchiveClassroom = () => useCommand('archiveClassroom', ['classes', 'sessions']);

export const usePlaceLesson = () =>
  useCommand('placeLesson', ['sessions'], (cache, lesson, { replaces }) =>
    cache.changeList(lessonsOfClass, { class_id: lesson.class_id }, (lessons) => [
      ...lessons.filter(({ id }) => id !== lesson.id && id !== replaces),
      lesson,
    ]),
  );
export const useEndLesson = () => useCommand('endLesson', ['sessions']);

const WITH_ACCOUNTS: CollectionName[] = ['students', 'users'];
const keepStudent = (cache: Cache, student: Student) => cache.putRecord('students', student.id, student);

export const useRegisterStudent = () => useCommand('registerStudent', WITH_ACCOUNTS, keepStudent);
export const useEditStudent = () => useCommand('editStudent', WITH_ACCOUNTS, keepStudent);
export const useMoveStudent = () => useCommand('moveStudent', WITH_ACCOUNTS, keepStudent);
export const useReleaseStudent = () => useCommand('releaseStudent', [...WITH_ACCOUNTS, 'bills'], keepStudent);

export const useSwitchSemester = () => useCommand('switchSemester', ['school'], keepSchool);
export const useBeginYear = () =>
  useLongCommand('beginYear', ['school', 'classes', 'sessions', 'bills', ...WITH_ACCOUNTS]);
