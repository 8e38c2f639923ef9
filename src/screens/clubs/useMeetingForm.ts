import { isInClubOn, type Club, type ClubMeeting, type ClubRosterLine, type Day, type Mark } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { useState } from 'react';
import { toast } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useSaveClubMeeting } from '../../services/clubs/log';
import { newId } from '../../utils/newId';
import { useStableCallback } from '../../hooks/useStableCallback';

export type MeetingSources = {
  club: Club;
  roster: ClubRosterLine[];
  meeting: ClubMeeting | null;
  storedMarks: Record<string, Mark>;
};

/** Only tapped marks are held and sent, so a cached register never overwrites a newer one. */
export function useMeetingForm({ club, roster, meeting, storedMarks }: MeetingSources) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const today = useToday();
  const command = useSaveClubMeeting();
  const [generatedId] = useState(newId);
  const getMembersOn = (day: Day) => roster.filter((line) => isInClubOn(line, day));

  const form = useSavingForm({
    schema: clubsCommands.saveClubMeeting.input,
    initial: {
      id: generatedId,
      club_id: club.id,
      revision: 0,
      date: today,
      topic: '',
      notes: '',
      photo_urls: [],
      ...meeting,
      marks: {},
      shown_ids: [],
    },
    keepAs: `${useSession().account.id}/club-meeting/${meeting?.id ?? club.id}`,
    save: (values) => command.run({ ...values, shown_ids: getMembersOn(values.date).map(({ id }) => id) }),
    onSaved() {
      toast(t('log.saved'));
      navigation.goBack();
    },
  });
  const onMark = useStableCallback((id: string, mark: Mark) => form.set(`marks.${id}`, mark));
  const { date, marks } = form.values;
  const members = getMembersOn(date).map((line) => ({
    ...line,
    mark: marks[line.id] ?? storedMarks[line.id] ?? 'present',
  }));
  return { form, onMark, members, isRestored: !meeting && form.values.id !== generatedId };
}

export type MeetingForm = ReturnType<typeof useMeetingForm>['form'];
