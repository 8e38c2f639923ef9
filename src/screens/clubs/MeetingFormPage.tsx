import { firstOpenClubDay, isDay, marksAtMeeting, MOST_MEETING_PHOTOS, tallyMarks, termOn } from '@rehal/domain';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  DayField,
  Line,
  ListPage,
  Notice,
  Page,
  Placeholders,
  RosterLine,
  RosterTally,
  Button,
  Stack,
  SubmitBar,
  TextField,
} from '../../components';
import { useSchool, useToday } from '../../context/school';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubMeeting, useClubRegister } from '../../services/clubs/log';
import { useClubRoster } from '../../services/clubs/members';
import { useClub } from '../../services/clubs/profiles';
import { derive, ready, together } from '../../utils/loadable';
import { FilesField } from '../files/FilesField';
import { RestoredFormNotice } from './RestoredFormNotice';
import { useMeetingForm, type MeetingForm, type MeetingSources } from './useMeetingForm';
import { useMemberFilter } from './useMemberFilter';
import { WhenLoaded } from '../../components/WhenLoaded';

/** Warns of `club-day-taken` before the marks are entered. */
function DuplicateDateNotice({ form }: { form: MeetingForm }) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const school = useSchool();
  const { id, club_id, date } = form.values;
  const register = useClubRegister(club_id, isDay(date) ? termOn(school, date) : undefined).data;
  const other = register?.meetings.find((meeting) => meeting.date === date && meeting.id !== id && !meeting.cancelled);
  if (!other) return null;
  const open = () => navigation.push('ClubMeeting', { clubId: club_id, id: other.id });
  return <Notice text={t('log.taken')} action={{ label: t('log.open'), onPress: open }} />;
}

function MeetingFields({ form, isRestored, hidden }: { form: MeetingForm; isRestored: boolean; hidden: boolean }) {
  const { t } = useWords('clubs');
  const school = useSchool();
  const today = useToday();
  const [hasNotes, setHasNotes] = useState(form.values.notes !== '');
  return (
    <Stack style={hidden && styles.hidden}>
      {isRestored && <RestoredFormNotice collection="club_meetings" recordId={form.values.id} />}
      <DuplicateDateNotice form={form} />
      <TextField label={t('log.topic')} {...form.field('topic')} />
      <Line style={styles.onBaseline}>
        <DayField grow label={t('common:date')} min={firstOpenClubDay(school)} max={today} {...form.field('date')} />
        {!hasNotes && (
          <Button kind="soft" icon={StickyNote} label={t('common:notes')} onPress={() => setHasNotes(true)} />
        )}
      </Line>
      {hasNotes && <TextField label={t('common:notes')} kind="paragraphs" {...form.field('notes')} />}
      <FilesField
        label={t('log.photos')}
        collection="club_meetings"
        record={form.values.id}
        most={MOST_MEETING_PHOTOS}
        {...form.field('photo_urls')}
      />
    </Stack>
  );
}

function MeetingEditor(sources: MeetingSources) {
  const { t } = useWords('clubs');
  const { form, members, onMark, isRestored } = useMeetingForm(sources);
  const filter = useMemberFilter(members);
  useLeaveGuard(form.isDirty, { isSaved: form.isSaved, onDiscard: form.discard });
  // A new key returns the list to its top, where the missing topic is, from hundreds of rows down.
  const [listKey, setListKey] = useState(0);
  function submit() {
    if (!form.values.topic.trim()) setListKey(listKey + 1);
    form.submit();
  }

  const title = t(sources.meeting ? 'log.edit' : 'log.add');
  if (!form.isReady)
    return (
      <Page title={title}>
        <Placeholders count={0} />
      </Page>
    );
  return (
    <ListPage
      key={listKey}
      dense
      initialRowCount={5}
      title={title}
      subtitle={sources.club.name}
      // The filter scrolls with the list: pinned, it would leave no room for a field above a small phone's keyboard.
      above={
        <Stack>
          <MeetingFields form={form} isRestored={isRestored} hidden={filter.isSearching && !form.hasFieldErrors} />
          {filter.toolbar}
        </Stack>
      }
      read={ready(filter.shown)}
      empty={filter.noMatch ?? { icon: Users, title: t('log.nobody'), hint: t('log.nobodyHint') }}
      row={({ id, name, class_name, mark }) => (
        <RosterLine id={id} name={name} note={class_name} mark={mark} onMark={onMark} />
      )}
      footer={
        <SubmitBar
          form={{ ...form, submit }}
          footer={<RosterTally tally={tallyMarks(members.map(({ mark }) => mark))} />}
        />
      }
    />
  );
}

export function MeetingFormPage() {
  const { clubId, id } = useParams<'ClubMeetingForm'>();
  const { t } = useWords('clubs');
  const meeting = useClubMeeting(id);
  const register = useClubRegister(clubId, meeting.data);
  const read = together<MeetingSources>({
    club: useClub(clubId),
    roster: useClubRoster(clubId),
    meeting: id ? meeting : ready(null),
    storedMarks: id ? derive(register, (page) => marksAtMeeting(page, id)) : ready({}),
  });
  return (
    <WhenLoaded title={t(id ? 'log.edit' : 'log.add')} read={read}>
      {(sources) => <MeetingEditor {...sources} />}
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, onBaseline: { alignItems: 'flex-end' } });
