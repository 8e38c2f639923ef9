import { isRecital, portionOfRecital } from './logs';
import type { RecitalGrade, RecitalLog, RecitalSummary, Stretch } from './records';

export interface LatestLog extends Pick<RecitalLog, 'date' | 'kind' | 'grade'> {
  portion: Stretch[];
}

/** Text order is the order in which the logs happened. */
export const recitalMoment = ({ date, created_at, id }: RecitalLog): string => `${date} ${created_at} ${id}`;

/** One line that sorts by time. As nested maps, these would be three quarters of what a circle downloads. */
export function packLatest(log: RecitalLog): string {
  const portion = isRecital(log) ? [log.grade, ...portionOfRecital(log).map(({ from, to }) => `${from}-${to}`)] : [];
  return [recitalMoment(log), log.kind, ...portion].join(' ');
}

export function unpackLatest(packed: string): LatestLog {
  const [date = '', , , kind, grade = null, ...stretches] = packed.split(' ');
  const portion = stretches.map((stretch) => {
    const [from = 0, to = 0] = stretch.split('-').map(Number);
    return { from, to };
  });
  return { date, kind: kind as RecitalLog['kind'], grade: grade as RecitalGrade | null, portion };
}

export function latestOnTrack({ latest }: RecitalSummary, track: string): LatestLog | undefined {
  const packed = latest[track];
  return packed ? unpackLatest(packed) : undefined;
}
