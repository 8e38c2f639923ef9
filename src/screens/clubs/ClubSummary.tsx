import type { Club } from '@rehal/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Card, Glyph, Line, Notice, Stack, Text, type Icon } from '../../components';
import { StoredPicture } from '../files/StoredPicture';
import { NextMeetingLine } from './NextMeetingLine';
import { useClubWords } from './useClubWords';

const ClubFact = ({ icon, text }: { icon: Icon; text: string }) => (
  <Line>
    <Glyph icon={icon} size={18} />
    <Text grow>{text}</Text>
  </Line>
);

export function ClubSummary({ club }: { club: Club }) {
  const { t, scheduleOf, sizeOf } = useClubWords();
  return (
    <Card>
      {club.picture_url ? (
        <StoredPicture path={club.picture_url} label={t('club.picture')} style={styles.picture} />
      ) : null}
      {club.description ? <Text ink="muted">{club.description}</Text> : null}
      <Stack gap="sm">
        <ClubFact icon={CalendarClock} text={scheduleOf(club)} />
        <ClubFact
          icon={UserRound}
          text={t('club.advisorNames', { count: club.advisor_names.length, names: club.advisor_names.join('; ') })}
        />
        {club.coach_name ? <ClubFact icon={UserRound} text={`${t('club.coach')}: ${club.coach_name}`} /> : null}
        <ClubFact icon={Users} text={sizeOf(club)} />
      </Stack>
      {club.archived ? <Notice text={t('club.archived')} /> : <NextMeetingLine club={club} />}
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 2.6 } });
