import { DAYS_OF_WEEK, type Club } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { useState } from 'react';
import {
  askUser,
  Button,
  ChoiceField,
  ClockField,
  Deferred,
  FormPage,
  Line,
  TextField,
  TickField,
  toast,
} from '../../components';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClub, useRemoveClub, useSaveClub } from '../../services/clubs/profiles';
import { useTeachers } from '../../services/school/directory';
import { newId } from '../../utils/newId';
import { OneFileField } from '../files/FilesField';
import { AdvisorsField } from './AdvisorsField';
import { RestoredFormNotice } from './RestoredFormNotice';
import { WhenLoaded } from '../../components/WhenLoaded';

const NEW_CLUB = {
  revision: 0,
  name: '',
  description: '',
  picture_url: null,
  coach_name: '',
  weekday: 6,
  start: '14:30',
  end: '16:00',
  place: '',
  capacity: '',
  open: true,
};

function RemoveClubButton({ club: { id, name } }: { club: Club }) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const removal = useRemoveClub();
  async function remove() {
    if (
      !(await askUser({
        title: t('club.removeAsk', { name }),
        body: t('club.removeBody'),
        confirm: t('common:remove'),
        danger: true,
      }))
    )
      return;
    const { archived } = await removal.run({ id });
    toast(t(archived ? 'list.filters.archived' : 'common:removed'));
    navigation.popTo('Clubs');
  }
  return <Button kind="danger" label={t('club.remove')} busy={removal.busy} needsNetwork onPress={remove} />;
}

function ClubEditor({ club }: { club: Club | null }) {
  const { t, show } = useWords('clubs');
  const { account } = useSession();
  const navigation = useNavigator();
  const isStaff = account.roles.includes('staff');
  const [generatedId] = useState(newId);
  const form = useSavingForm({
    schema: clubsCommands.saveClub.input,
    initial: club ?? { ...NEW_CLUB, id: generatedId, advisor_ids: [] },
    keepAs: `${account.id}/club/${club?.id ?? 'new'}`,
    save: useSaveClub().run,
    onSaved(_result, { id }) {
      toast(t('common:saved'));
      if (club) navigation.goBack();
      else navigation.replace('Club', { id });
    },
  });
  const isRestored = !club && form.values.id !== generatedId;
  return (
    <FormPage
      title={t(club ? 'club.edit' : 'club.create')}
      form={form}
      submitLabel={club?.archived ? t('club.revive') : undefined}
    >
      {isRestored && <RestoredFormNotice collection="clubs" recordId={form.values.id} />}
      <TextField label={t('common:name')} kind="name" {...form.field('name')} />
      <TextField label={t('club.description')} kind="paragraphs" {...form.field('description')} />
      {isStaff && <AdvisorsField label={t('club.advisors')} club={club} {...form.field('advisor_ids')} />}
      <TextField label={t('club.coach')} kind="name" {...form.field('coach_name')} />
      <ChoiceField
        label={t('club.weekday')}
        choices={DAYS_OF_WEEK.map((value) => ({ value, label: show.weekday(value) }))}
        {...form.field('weekday')}
      />
      <Deferred>
        <Line gap="md">
          <ClockField grow label={t('club.start')} {...form.field('start')} />
          <ClockField grow label={t('club.end')} {...form.field('end')} />
        </Line>
        <TextField label={t('club.place')} {...form.field('place')} />
        <TextField label={t('club.capacity')} hint={t('club.capacityHint')} kind="number" {...form.field('capacity')} />
        <TickField label={t('club.open')} {...form.field('open')} />
        <OneFileField
          label={t('club.picture')}
          collection="clubs"
          record={form.values.id}
          {...form.field('picture_url')}
        />
        {isStaff && club && !club.archived && <RemoveClubButton club={club} />}
      </Deferred>
    </FormPage>
  );
}

export function ClubFormPage() {
  const id = useParams<'ClubForm'>()?.id;
  const { t } = useWords('clubs');
  const read = useClub(id);
  // Starts the advisor field's query in parallel with the club's.
  useTeachers();
  if (!id) return <ClubEditor club={null} />;
  return (
    <WhenLoaded title={t('club.edit')} read={read}>
      {(club) => <ClubEditor club={club} />}
    </WhenLoaded>
  );
}
