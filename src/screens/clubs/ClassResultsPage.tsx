import { clubPredicateText, termOf, type ClubStanding, type Term } from '@rehal/domain';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, FilterChips, ItemCard, Line, ListPage, Pill, Stack, TermStepper, Text } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useClassStandings, useExportClubResults, useOverseenClasses } from '../../services/clubs/results';
import { derive } from '../../utils/loadable';
import { PREDICATE_TONES } from './GradeLine';

const STANDING_TESTS = {
  all: () => true,
  ungraded: ({ clubs }: ClubStanding) => clubs.some(({ result }) => !result),
  clubless: ({ clubs }: ClubStanding) => clubs.length === 0,
};
const STANDING_KINDS = ['all', 'ungraded', 'clubless'] as const;

function StandingCard({ standing: { name, clubs } }: { standing: ClubStanding }) {
  const { t, language } = useWords('clubs');
  return (
    <ItemCard title={name} status={clubs.length === 0 ? { label: t('classes.clubless'), tone: 'bad' } : null}>
      {clubs.map(({ id, name: club, result }) => (
        <Stack key={id} gap="xs">
          <Line>
            <Text grow>{club}</Text>
            {result ? (
              <Pill label={clubPredicateText(result.predicate, language)} tone={PREDICATE_TONES[result.predicate]} />
            ) : (
              <Pill label={t('classes.ungraded')} />
            )}
          </Line>
          {result && (
            <Text kind="small" ink="muted">
              {result.sentence}
            </Text>
          )}
        </Stack>
      ))}
    </ItemCard>
  );
}

function WorkbookButton({ label, rooms, term }: { label: string; rooms: { id: string }[]; term: Term }) {
  const report = useExportClubResults();
  return (
    <Button
      kind={rooms.length > 1 ? 'soft' : 'solid'}
      size="share"
      icon={Download}
      label={label}
      busy={report.busy}
      needsNetwork
      onPress={() => report.run({ class_ids: rooms.map(({ id }) => id), term })}
    />
  );
}

export function ClassResultsPage() {
  const { t } = useWords('clubs');
  const [term, setTerm] = useState(termOf(useSchool()));
  const [chosenId, setChosenId] = useState<string>();
  const [kind, setKind] = useState<(typeof STANDING_KINDS)[number]>('all');
  const classes = useOverseenClasses(term);
  const rooms = classes.data ?? [];
  const room = rooms.find(({ id }) => id === chosenId) ?? rooms[0];
  const standings = useClassStandings(room?.id, term);
  const kinds = STANDING_KINDS.map((value) => ({
    value,
    label: `${t(`classes.${value}`)} ${standings.data?.filter(STANDING_TESTS[value]).length}`,
  }));

  return (
    <ListPage<ClubStanding>
      title={t('classes.title')}
      subtitle={room && `${t('common:class')} ${room.name}`}
      toolbar={
        <>
          {rooms.length > 1 && (
            <FilterChips
              label={t('common:class')}
              choices={rooms.map(({ id, name }) => ({ value: id, label: name }))}
              value={room?.id}
              onChange={setChosenId}
            />
          )}
          <TermStepper value={term} onChange={setTerm} />
        </>
      }
      above={standings.data && <FilterChips label={t('show')} choices={kinds} value={kind} onChange={setKind} />}
      footer={
        room && (
          <Line>
            {rooms.length > 1 && <WorkbookButton label={t('classes.downloadAll')} rooms={rooms} term={term} />}
            <WorkbookButton label={t('classes.download')} rooms={[room]} term={term} />
          </Line>
        )
      }
      initialRowCount={5}
      read={room ? derive(standings, (all) => all.filter(STANDING_TESTS[kind])) : derive(classes, () => [])}
      empty={
        room
          ? { icon: Users, title: t('common:students.none'), hint: t('classes.nobodyHint') }
          : { icon: Users, title: t('classes.none'), hint: t('classes.noneHint') }
      }
      row={(standing) => <StandingCard standing={standing} />}
    />
  );
}
