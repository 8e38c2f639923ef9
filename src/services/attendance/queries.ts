import { listOf } from '@rehal/domain';

export const sheetsOfDay = listOf('attendance_sheets', { where: { date: '==' } });
export const sheetsOfClassDay = listOf('attendance_sheets', { where: { class_id: '==', date: '==' } });
export const sheetsOfTeacherDay = listOf('attendance_sheets', { where: { teacher_id: '==', date: '==' } });
export const registersById = listOf('attendance_registers', { where: { id: 'in' } });
export const checkInsOfDay = listOf('teacher_attendance', { where: { date: '==' } });
export const ownCheckIn = listOf('teacher_attendance', { where: { teacher_id: '==', date: '==' } });
export const schoolLessonsOnWeekday = listOf('sessions', { where: { academic_year: '==', weekday: '==' } });
export const classLessonsOnWeekday = listOf('sessions', { where: { class_id: '==', weekday: '==' } });
export const homeroomClasses = listOf('classes', { where: { homeroom_teacher_id: '==', academic_year: '==' } });
