import type { Club, Span } from '@rehal/domain';
import { dotted } from '../../components';
import { useWords } from '../../hooks/useWords';

/** The topic's words, and the phrases that several of its screens share. */
export function useClubWords() {
  const words = useWords('clubs');
  const { t, show } = words;
  return {
    ...words,
    scheduleOf: (club: Club) => dotted(`${show.weekday(club.weekday)} ${show.hours(club)}`, club.place),
    sizeOf: ({ member_count, capacity }: Club) =>
      capacity === null ? t('members', { count: member_count }) : t('membersOf', { members: member_count, capacity }),
    staysOf: ({ spans }: { spans: Span[] }) =>
      spans
        .map(({ from, to }) =>
          to ? `${show.day(from)} – ${show.day(to)}` : t('roster.since', { day: show.day(from) }),
        )
        .join('; '),
  };
}
