import { AWARD_LEVELS, awardLevelText, type Club, type ClubAchievement, type ClubRosterLine } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { useState } from 'react';
import { ChoiceField, DayField, FilterChips, FormPage, Stack, TextField, toast } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubAward, useSaveClubAward } from '../../services/clubs/achievements';
import { useClubRoster } from '../../services/clubs/members';
import { useClub } from '../../services/clubs/profiles';
import { ready, together } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { OneFileField } from '../files/FilesField';
import { WhenLoaded } from '../../components/WhenLoaded';
import { RestoredFormNotice } from './RestoredFormNotice';
import { WinnersField } from './WinnersField';

// As certificates write them, whatever the app's language.
const USUAL_RANKS = ['Juara 1', 'Juara 2', 'Juara 3', 'Harapan 1', 'Juara Umum', 'Finalis'];

const NEW_AWARD = {
  revision: 0,
  event: '',
  organizer: '',
  level: 'regency',
  rank: '',
  certificate_url: null,
  points: '',
} as const;

function AwardEditor({ club, roster, award }: { club: Club; roster: ClubRosterLine[]; award: ClubAchievement | null }) {
  const { t, language } = useWords('clubs');
  const navigation = useNavigator();
  const today = useToday();
  const [generatedId] = useState(newId);
  const form = useSavingForm({
    schema: clubsCommands.saveClubAchievement.input,
    initial: award ?? { ...NEW_AWARD, id: generatedId, club_id: club.id, date: today, student_ids: [] },
    keepAs: `${useSession().account.id}/club-award/${award?.id ?? club.id}`,
    save: useSaveClubAward().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  const isRestored = !award && form.values.id !== generatedId;
  const winnersNotOnRoster = award?.winners.filter((winner) => !roster.some(({ id }) => id === winner.id)) ?? [];
  return (
    <FormPage title={t(award ? 'award.edit' : 'award.add')} subtitle={club.name} form={form}>
      {isRestored && <RestoredFormNotice collection="club_achievements" recordId={form.values.id} />}
      <TextField label={t('award.event')} {...form.field('event')} />
      <TextField label={t('award.organizer')} {...form.field('organizer')} />
      <DayField label={t('common:date')} max={today} {...form.field('date')} />
      <ChoiceField
        label={t('award.level')}
        choices={AWARD_LEVELS.map((value) => ({ value, label: awardLevelText(value, language) }))}
        {...form.field('level')}
      />
      <Stack gap="sm">
        <TextField label={t('award.rank')} {...form.field('rank')} />
        <FilterChips
          label={t('suggestions')}
          choices={USUAL_RANKS.map((value) => ({ value, label: value }))}
          {...form.field('rank')}
        />
      </Stack>
      <WinnersField
        label={t('award.winners')}
        members={[...winnersNotOnRoster, ...roster]}
        {...form.field('student_ids')}
      />
      <TextField label={t('award.points')} hint={t('award.pointsHint')} kind="number" {...form.field('points')} />
      <OneFileField
        label={t('award.certificate')}
        collection="club_achievements"
        record={form.values.id}
        {...form.field('certificate_url')}
      />
    </FormPage>
  );
}

export function AwardFormPage() {
  const { clubId, id } = useParams<'ClubAwardForm'>();
  const { t } = useWords('clubs');
  const stored = useClubAward(id);
  const read = together<Parameters<typeof AwardEditor>[0]>({
    club: useClub(clubId),
    roster: useClubRoster(clubId),
    award: id ? stored : ready(null),
  });
  return (
    <WhenLoaded title={t('award.detailTitle')} read={read}>
      {(found) => <AwardEditor {...found} />}
    </WhenLoaded>
  );
}
