import type { Club, ClubMeeting } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { DayField, FormSheet, TextField, toast } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useCancelClubMeeting } from '../../services/clubs/log';
import { useNextClubDay } from '../../services/clubs/profiles';
import { newId } from '../../utils/newId';

/** Cancels a logged meeting or, with none, a day still to come. */
export function CancelMeetingSheet({
  club,
  meeting,
  onClose,
}: {
  club: Club;
  meeting?: ClubMeeting;
  onClose: () => void;
}) {
  const { t, show } = useWords('clubs');
  const cancel = useCancelClubMeeting();
  const logged = meeting && { id: meeting.id, date: meeting.date, revision: meeting.revision };
  const form = useSavingForm({
    schema: clubsCommands.cancelClubMeeting.input,
    initial: { id: newId(), club_id: club.id, revision: 0, date: useNextClubDay(club), reason: '' },
    save: (typed) => cancel.run({ ...typed, ...logged }),
    onSaved() {
      toast(t('log.cancelled'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('log.cancel')}
      subtitle={meeting ? show.fullDay(meeting.date) : club.name}
      form={form}
      submitLabel={t('log.cancel')}
      submitKind="danger"
      onClose={onClose}
    >
      {!meeting && <DayField label={t('common:date')} {...form.field('date')} />}
      <TextField label={t('requests.reason')} hint={t('log.cancelHint')} {...form.field('reason')} />
    </FormSheet>
  );
}
