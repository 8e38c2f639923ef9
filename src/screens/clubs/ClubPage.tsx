import type { ClubAchievement, ClubMeeting } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { Button, FilterChips, Group, ListPage, Loaded, Page, RoundButton } from '../../components';
import { useSession } from '../../context/session';
import { usePreloadForm } from '../../hooks/usePreloadForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubAwards } from '../../services/clubs/achievements';
import { useClubMeetings, useRosterAhead } from '../../services/clubs/log';
import { useClubMembership, useCurrentMemberships, useOwnClubRequest } from '../../services/clubs/members';
import { useClub, useClubRights } from '../../services/clubs/profiles';
import { ChildPicker } from '../students/ChildPicker';
import { AwardCard } from './AwardCard';
import { ClubSummary } from './ClubSummary';
import { ClubTools } from './ClubTools';
import { JoinBar } from './JoinBar';
import { findLatestPhotoMeetingId, MeetingCard, MeetingLink } from './meetingCards';

const CLUB_LISTS = ['log', 'award'] as const;

const getMeetingSchema = () => clubsCommands.saveClubMeeting.input;

export function ClubPage() {
  const { id } = useParams<'Club'>();
  const { t } = useWords('clubs');
  const { studentId } = useSession();
  const navigation = useNavigator();
  const read = useClub(id);
  const club = read.data;
  const { isEmployee, mayRun } = useClubRights(club);
  const membership = useClubMembership(id, isEmployee ? null : studentId);
  // Home has cached these, so a member's log does not wait for `membership`.
  const currentMemberships = useCurrentMemberships(isEmployee ? null : studentId).data ?? [];
  const maySeeLog = isEmployee || Boolean(membership.data) || currentMemberships.some(({ club_id }) => club_id === id);
  const [chosen, setChosen] = useState<(typeof CLUB_LISTS)[number]>('log');
  const shown = maySeeLog ? chosen : 'award';
  const meetings = useClubMeetings(shown === 'log' ? id : null);
  const awards = useClubAwards(shown === 'award' ? id : null);
  useRosterAhead(mayRun ? id : null);
  usePreloadForm(mayRun ? getMeetingSchema : null);
  // Starts `JoinBar`'s query in parallel with the club's, which saves a round trip.
  useOwnClubRequest(id, isEmployee ? null : studentId);

  if (!club)
    return (
      <Page title={t('club.title')}>
        <Loaded read={read}>{() => null}</Loaded>
      </Page>
    );

  const mayAdd = mayRun && !(club.archived && shown === 'log');
  const add = () => navigation.navigate(shown === 'log' ? 'ClubMeetingForm' : 'ClubAwardForm', { clubId: id });
  const lists = CLUB_LISTS.map((value) => ({ value, label: t(`${value}.title`) }));
  return (
    <ListPage<ClubMeeting | ClubAchievement>
      title={club.name}
      subtitle={t('club.title')}
      actions={
        mayRun && (
          <RoundButton
            icon={Pencil}
            label={t('club.edit')}
            needsNetwork
            onPress={() => navigation.navigate('ClubForm', { id })}
          />
        )
      }
      toolbar={!isEmployee && <ChildPicker />}
      footer={
        isEmployee
          ? mayAdd && <Button icon={Plus} label={t(`${shown}.add`)} onPress={add} />
          : studentId && !club.archived && <JoinBar club={club} studentId={studentId} />
      }
      above={
        <>
          <ClubSummary club={club} />
          {isEmployee && <ClubTools club={club} />}
          {maySeeLog ? (
            <FilterChips label={t('show')} choices={lists} value={shown} onChange={setChosen} />
          ) : (
            <Group label={t('award.title')} />
          )}
        </>
      }
      initialRowCount={3}
      read={shown === 'log' ? meetings : awards}
      empty={{ icon: shown === 'log' ? Tent : Trophy, title: t(`${shown}.empty`), hint: t(`${shown}.emptyHint`) }}
      row={(item) =>
        'event' in item ? (
          <AwardCard award={item} />
        ) : isEmployee ? (
          <MeetingLink meeting={item} />
        ) : (
          <MeetingCard meeting={item} defersPhotos={item.id !== findLatestPhotoMeetingId(meetings.data)} />
        )
      }
    />
  );
}
