export const ProofsWaitingLine = () => null;
export const BillsDueLine = (_props: { studentId: string }) => null;
