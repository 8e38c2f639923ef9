import type { RecitalGrade, RecitalLog } from '@rehal/domain';

export const KIND_WORDS: Record<RecitalLog['kind'], string> = {
  ziyadah: 'Ziyadah',
  murojaah: 'Murojaah',
  tasmi: "Tasmi'",
  absent: 'Tidak hadir',
  udzur: 'Udzur',
};

export const gradeWord = (grade: RecitalGrade): string => (grade === 'repeat' ? 'Ulang' : grade);
