import type { ClubRosterLine } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { Button, DayField, FilterChips, FormSheet, Stack, TextField, toast } from '../../components';
import { useToday } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useAddClubMembers, useEditClubMember, useEndClubMemberships } from '../../services/clubs/members';

// They are printed in the Indonesian report, whatever the app's language.
const USUAL_OFFICES = ['Ketua', 'Wakil Ketua', 'Sekretaris', 'Bendahara'];

interface Props {
  clubId: string;
  onClose: () => void;
}

export function MemberSheet({ clubId, member, onClose, onEnd }: Props & { member: ClubRosterLine; onEnd: () => void }) {
  const { t } = useWords('clubs');
  const today = useToday();
  const add = useAddClubMembers();
  const { from = today, to = null } = member.spans.at(-1) ?? {};
  const form = useSavingForm({
    schema: clubsCommands.editClubMember.input,
    initial: { club_id: clubId, student_id: member.id, office: member.office, from, to },
    save: useEditClubMember().run,
    onSaved: onClose,
  });
  const rejoin = () => add.run({ club_id: clubId, student_ids: [member.id], class_ids: [], from: today }).then(onClose);
  return (
    <FormSheet title={member.name} subtitle={member.class_name} form={form} onClose={onClose}>
      <Stack gap="sm">
        <TextField label={t('roster.office')} hint={t('roster.officeHint')} kind="name" {...form.field('office')} />
        <FilterChips
          label={t('suggestions')}
          choices={USUAL_OFFICES.map((value) => ({ value, label: value }))}
          {...form.field('office')}
        />
      </Stack>
      <DayField label={t('roster.from')} max={today} {...form.field('from')} />
      {to === null ? (
        <Button kind="danger" label={t('roster.end')} onPress={onEnd} />
      ) : (
        <>
          <DayField label={t('roster.to')} max={today} {...form.field('to')} />
          <Button kind="soft" label={t('roster.rejoin')} busy={add.busy} needsNetwork onPress={rejoin} />
        </>
      )}
    </FormSheet>
  );
}

export function EndMembershipSheet({
  clubId,
  members,
  onClose,
  onEnded,
}: Props & { members: ClubRosterLine[]; onEnded: () => void }) {
  const { t } = useWords('clubs');
  const today = useToday();
  const form = useSavingForm({
    schema: clubsCommands.endClubMemberships.input,
    initial: { club_id: clubId, student_ids: members.map(({ id }) => id), to: today },
    save: useEndClubMemberships().run,
    onSaved() {
      toast(t('roster.ended'));
      onEnded();
    },
  });
  const who = members.length === 1 ? members[0]?.name : t('members', { count: members.length });
  return (
    <FormSheet
      title={t('roster.end')}
      subtitle={who}
      form={form}
      submitLabel={t('roster.end')}
      submitKind="danger"
      onClose={onClose}
    >
      <DayField label={t('roster.to')} hint={t('roster.endHint')} max={today} {...form.field('to')} />
    </FormSheet>
  );
}
