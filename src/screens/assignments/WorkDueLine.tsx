export const WorkDueLine = (_props: { studentId: string }) => null;
