import { isInClubOn, type Club, type ClubMeeting, type ClubRosterLine, type Day, type Mark } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { toast } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useSaveClubMeeting } from '../../services/clubs/log';
import { newId } from '../../utils/newId';
import { useSteadyCallback } from './useSteadyCallback';

export type MeetingSources = {
  club: Club;
  roster: ClubRosterLine[];
  meeting: ClubMeeting | null;
  storedMarks: Record<string, Mark>;
};

/** The form holds only the marks that were tapped. The others follow the register, or default to present. */
export function useMeetingForm({ club, roster, meeting, storedMarks }: MeetingSources) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const today = useToday();
  const command = useSaveClubMeeting();
  const rollOn = (day: Day, tapped: Record<string, Mark>) =>
    roster
      .filter((line) => isInClubOn(line, day))
      .map((line) => ({ ...line, mark: tapped[line.id] ?? storedMarks[line.id] ?? 'present' }));

  const form = useSavingForm({
    schema: clubsCommands.saveClubMeeting.input,
    initial: {
      id: newId(),
      club_id: club.id,
      revision: 0,
      date: today,
      topic: '',
      notes: '',
      photo_urls: [],
      ...meeting,
      marks: {},
    },
    keepAs: `${useSession().account.id}/club-meeting/${meeting?.id ?? club.id}`,
    save: (typed) =>
      command.run({
        ...typed,
        marks: Object.fromEntries(rollOn(typed.date, typed.marks).map(({ id, mark }) => [id, mark])),
      }),
    onSaved() {
      toast(t('log.saved'));
      navigation.goBack();
    },
  });
  const onMark = useSteadyCallback((id: string, mark: Mark) => form.set(`marks.${id}`, mark));
  return { form, onMark, roll: rollOn(form.values.date, form.values.marks) };
}

export type MeetingForm = ReturnType<typeof useMeetingForm>['form'];
