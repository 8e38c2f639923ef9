export const MARKS = ['present', 'sick', 'permitted', 'absent'] as const;
export type Mark = (typeof MARKS)[number];

/** The letters of the paper register: Hadir, Sakit, Izin, Alpa. */
export const MARK_LETTERS = { present: 'H', sick: 'S', permitted: 'I', absent: 'A' } as const;

export type MarkTally = Record<Mark, number>;

export function tallyMarks(marks: Iterable<Mark>): MarkTally {
  const tally = { present: 0, sick: 0, permitted: 0, absent: 0 };
  for (const mark of marks) tally[mark] += 1;
  return tally;
}
