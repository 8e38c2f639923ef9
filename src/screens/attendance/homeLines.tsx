export const TeacherNowLines = () => null;
export const UnrecordedLessonsLine = () => null;
export const ChildDayLine = (_props: { studentId: string }) => null;
export const NextLessonLine = (_props: { studentId: string }) => null;
