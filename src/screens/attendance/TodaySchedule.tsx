export const TeacherSchedule = () => null;
export const ClassSchedule = (_props: { studentId: string }) => null;
