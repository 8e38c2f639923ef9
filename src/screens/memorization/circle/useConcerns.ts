import {
  daysApart,
  isSilentForAWeek,
  juzReadyForTasmi,
  lastRecitalOf,
  portionToRevise,
  revisedLongestAgo,
} from '@rehal/domain';
import { useToday } from '../../../context/school';
import type { CircleMember } from '../../../services/memorization/circles';
import { getHoldings } from '../../../services/memorization/holdings';
import { usePaceOf } from '../../../services/memorization/plans';
import { derive, ready, type Loadable } from '../../../utils/loadable';
import { useHifzWords } from '../useHifzWords';

export const CONCERNS = ['behind', 'silent', 'ready', 'revision'] as const;
export type Concern = (typeof CONCERNS)[number];

interface Finding {
  text: string;
  urgency: number;
}

/** Gives a function that lists the members whom a concern applies to, most pressing first. */
export function useConcerns(members: readonly CircleMember[]) {
  const { t, show, division, pages, portion } = useHifzWords();
  const today = useToday();
  const pace = usePaceOf(members.map(({ student }) => student));

  const finders: Record<Concern, Loadable<(member: CircleMember) => Finding | null>> = {
    behind: derive(pace, (paceOf) => (member) => {
      const { gained, goal } = paceOf(member);
      if (goal?.standing !== 'behind') return null;
      const text = t('followUp.behindBy', {
        gained: pages(gained),
        expected: show.number(goal.expected),
        target: goal.pages,
      });
      return { text, urgency: goal.expected - gained };
    }),
    silent: ready(({ progress }) => {
      if (!isSilentForAWeek(progress, today)) return null;
      const last = lastRecitalOf(progress);
      const days = last ? daysApart(last.date, today) : Number.MAX_SAFE_INTEGER;
      return { text: last ? t('followUp.silentFor', { days }) : t('followUp.never'), urgency: days };
    }),
    ready: ready(({ progress }) => {
      const juz = juzReadyForTasmi(getHoldings(progress), division);
      return juz.length > 0 ? { text: t('juz', { juz: juz.join(', ') }), urgency: juz.length } : null;
    }),
    revision: ready(({ progress }) => {
      const holdings = getHoldings(progress);
      const oldest = revisedLongestAgo(holdings);
      if (!oldest) return null;
      const text = t('followUp.revisedOn', { portion: portion(portionToRevise(holdings)), day: show.day(oldest.day) });
      return { text, urgency: daysApart(oldest.day, today) };
    }),
  };

  return (concern: Concern) =>
    derive(finders[concern], (find) =>
      members
        .flatMap((member) => {
          const finding = find(member);
          return finding ? [{ member, ...finding }] : [];
        })
        .sort((a, b) => b.urgency - a.urgency),
    );
}
