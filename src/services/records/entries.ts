import { noDisciplinePoints, type CollectionName, type Student } from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useOptionalRecord, usePagedList } from '../reads';
import { entriesOfStudent } from './queries';

const POINTS: CollectionName[] = ['discipline_entries', 'discipline_totals'];

export const useClassroomOf = (student: Student) => useOptionalRecord('classes', student.class_id);

export const useDisciplineEntries = (studentId: string) => usePagedList(entriesOfStudent, { student_id: studentId });

export const useDisciplineTotals = (studentId: string) =>
  derive(useOptionalRecord('discipline_totals', studentId), (totals) => totals ?? noDisciplinePoints(studentId));

export const useSaveDisciplineEntry = () => useCommand('saveDisciplineEntry', POINTS);
export const useRemoveDisciplineEntry = () => useCommand('removeDisciplineEntry', POINTS);
export const useSaveStudentPortrait = () => useCommand('saveStudentPortrait', ['students']);
