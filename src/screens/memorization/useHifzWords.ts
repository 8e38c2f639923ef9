import { portionTitle, type RecitalGrade, type RecitalLog, type Stretch } from '@rehal/domain';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import type { Tone } from '../../theme';

export const RECITAL_TONES = { A: 'good', B: 'accent', C: 'waiting', repeat: 'bad' } satisfies Record<
  RecitalGrade,
  Tone
>;

export function useHifzWords() {
  const { t, show } = useWords('memorization');
  const division = useSchool().juz_division;
  return {
    t,
    show,
    division,
    pages: (count: number) => t('pages', { count, amount: show.number(count) }),
    portion: (stretches: readonly Stretch[]) => portionTitle(stretches, division),
    /** For a pill: `Ziyadah A`, or `Udzur`. */
    outcome: ({ kind, grade }: Pick<RecitalLog, 'kind' | 'grade'>): { label: string; tone: Tone } =>
      grade
        ? { label: `${t(`kinds.${kind}`)} ${t(`grades.${grade}`)}`, tone: RECITAL_TONES[grade] }
        : { label: t(`kinds.${kind}`), tone: 'plain' },
  };
}
