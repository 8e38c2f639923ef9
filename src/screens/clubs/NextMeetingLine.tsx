import type { Club } from '@rehal/domain';
import { Text } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNextClubDay } from '../../services/clubs/profiles';

export function NextMeetingLine({ club }: { club: Club }) {
  const { t, show } = useWords('clubs');
  const day = useNextClubDay(club);
  const isToday = day === useToday();
  return (
    <Text kind="label" ink="accent">
      {t('club.next', { day: isToday ? t('common:today') : show.fullDay(day) })}
    </Text>
  );
}
