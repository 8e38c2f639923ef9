import {
  isInClubOn,
  marksAtMeeting,
  openClubTerms,
  sameTerm,
  tallyMarks,
  type Club,
  type ClubMeeting,
} from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  askUser,
  Button,
  Line,
  ListPage,
  Loaded,
  MARK_TONES,
  Page,
  Pill,
  RosterTally,
  RowItem,
} from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubMeeting, useClubRegister, useRestoreClubMeeting } from '../../services/clubs/log';
import { useClubRoster } from '../../services/clubs/members';
import { useClub, useClubRights } from '../../services/clubs/profiles';
import { derive, together } from '../../utils/loadable';
import { CancelMeetingSheet } from './CancelMeetingSheet';
import { MeetingCard } from './meetingCards';

function MeetingActions({ club, meeting }: { club: Club; meeting: ClubMeeting }) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const restoration = useRestoreClubMeeting();
  const [isCancelling, setCancelling] = useState(false);
  const { id, club_id, revision } = meeting;
  async function restore() {
    if (!(await askUser({ title: `${t('log.restore')}?`, body: t('log.restoreBody'), confirm: t('log.restore') })))
      return;
    await restoration.run({ id, club_id, revision });
    navigation.goBack();
  }
  if (meeting.cancelled)
    return <Button kind="soft" label={t('log.restore')} busy={restoration.busy} needsNetwork onPress={restore} />;
  return (
    <Line>
      <Button
        kind="danger"
        size="share"
        label={t('log.cancelShort')}
        needsNetwork
        onPress={() => setCancelling(true)}
      />
      <Button
        size="share"
        label={t('log.edit')}
        needsNetwork
        onPress={() => navigation.navigate('ClubMeetingForm', { clubId: club_id, id })}
      />
      {isCancelling && <CancelMeetingSheet club={club} meeting={meeting} onClose={() => setCancelling(false)} />}
    </Line>
  );
}

export function MeetingPage() {
  const { clubId, id } = useParams<'ClubMeeting'>();
  const { t } = useWords('clubs');
  const school = useSchool();
  const club = useClub(clubId).data;
  const read = useClubMeeting(id);
  const meeting = read.data;
  const { mayRun } = useClubRights(club);
  const members = derive(
    together({ read, roster: useClubRoster(clubId), register: useClubRegister(clubId, meeting ?? school) }),
    (found) => {
      const marks = marksAtMeeting(found.register, id);
      const all = found.roster
        .filter((line) => isInClubOn(line, found.read.date))
        .map((line) => ({ ...line, mark: marks[line.id] }));
      return [...all.filter(({ mark }) => mark !== 'present'), ...all.filter(({ mark }) => mark === 'present')];
    },
  );

  const isOpen = meeting && openClubTerms(school).some((term) => sameTerm(term, meeting));
  const frame = {
    title: t('log.meeting'),
    subtitle: club?.name,
    footer: mayRun && club && isOpen && <MeetingActions club={club} meeting={meeting} />,
  };
  // The roster no longer holds all the members of an older semester. Its marks are in the activity report.
  if (!isOpen || meeting.cancelled)
    return (
      <Page {...frame}>
        <Loaded read={read}>{(found) => <MeetingCard meeting={found} />}</Loaded>
      </Page>
    );
  return (
    <ListPage
      {...frame}
      dense
      initialRowCount={8}
      above={
        <>
          <MeetingCard meeting={meeting} />
          {members.data && <RosterTally tally={tallyMarks(members.data.flatMap(({ mark }) => mark ?? []))} />}
        </>
      }
      read={members}
      empty={{ icon: Users, title: t('log.nobody'), hint: t('log.nobodyHint') }}
      row={({ name, class_name, mark }) => (
        <RowItem
          title={name}
          facts={class_name}
          trailing={<Pill label={t(mark ? `common:marks.${mark}` : 'log.unmarked')} tone={mark && MARK_TONES[mark]} />}
        />
      )}
    />
  );
}
