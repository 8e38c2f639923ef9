import { clubPredicateText, sameTerm, termKey, termOf, type Term } from '@rehal/domain';
import Tent from 'lucide-react-native/icons/tent';
import { useState } from 'react';
import {
  Button,
  dotted,
  Group,
  ItemCard,
  Line,
  ListPage,
  Meter,
  Monogram,
  Pill,
  Stack,
  TermStepper,
  Text,
} from '../../components';
import { useSchool } from '../../context/school';
import { useNavigator, useParams } from '../../navigation/types';
import { useChildClubs, type JoinedClub } from '../../services/clubs/family';
import { useCache } from '../../services/reads';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { StudentAwards } from './AwardCard';
import { PREDICATE_TONES } from './GradeLine';
import { findLatestPhotoMeetingId, MeetingCard } from './meetingCards';
import { NextMeetingLine } from './NextMeetingLine';
import { useClubWords } from './useClubWords';

function JoinedClubCard({ club, member, office, turnout, result, isThisTerm }: JoinedClub & { isThisTerm: boolean }) {
  const { t, show, language, scheduleOf, staysOf } = useClubWords();
  const navigation = useNavigator();
  const cache = useCache();
  const { present: done, total, rate } = turnout;
  function open() {
    cache.previewRecord('clubs', club);
    navigation.navigate('Club', { id: club.id });
  }
  return (
    <ItemCard
      leading={<Monogram name={club.name} size={44} />}
      title={dotted(club.name, office)}
      facts={member.current ? scheduleOf(club) : staysOf(member)}
      onPress={open}
    >
      {isThisTerm && member.current && <NextMeetingLine club={club} />}
      {rate !== null && (
        <Meter
          label={t('log.attendance')}
          done={done}
          total={total}
          amount={dotted(t('common:progress', { done, total }), show.percent(rate))}
        />
      )}
      {result && (
        <Stack gap="xs">
          <Line>
            <Text kind="label" grow>
              {t('results.title')}
            </Text>
            <Pill label={clubPredicateText(result.predicate, language)} tone={PREDICATE_TONES[result.predicate]} />
          </Line>
          <Text>{result.sentence}</Text>
        </Stack>
      )}
    </ItemCard>
  );
}

function ChildSemester({ studentId, term, onTerm }: { studentId: string; term: Term; onTerm: (term: Term) => void }) {
  const { t } = useClubWords();
  const navigation = useNavigator();
  const isThisTerm = sameTerm(useSchool(), term);
  const { joined, timeline } = useChildClubs(studentId, term);
  const latestPhotoMeetingId = findLatestPhotoMeetingId(timeline.data?.map(({ meeting }) => meeting));
  const hasClubs = Boolean(joined.data?.length);
  return (
    <ListPage
      title={t('title')}
      toolbar={
        <>
          <ChildPicker />
          <TermStepper value={term} onChange={onTerm} />
        </>
      }
      above={
        <>
          {joined.data?.map((each) => (
            <JoinedClubCard key={each.club.id} {...each} isThisTerm={isThisTerm} />
          ))}
          <StudentAwards studentId={studentId} />
          {hasClubs && <Group label={t('log.title')} />}
        </>
      }
      footer={<Button kind="soft" label={t('child.browse')} onPress={() => navigation.navigate('Clubs')} />}
      initialRowCount={2}
      read={timeline}
      empty={{
        icon: Tent,
        title: t(hasClubs ? 'log.empty' : 'child.none'),
        hint: t(hasClubs ? 'log.emptyHint' : 'child.noneHint'),
      }}
      row={(item) => <MeetingCard {...item} defersPhotos={item.id !== latestPhotoMeetingId} />}
    />
  );
}

export function ChildClubsPage() {
  const { t } = useClubWords();
  const school = useSchool();
  const asked = useParams<'ChildClubs'>()?.term;
  const [chosen, setChosen] = useState<Term>();
  const term = chosen ?? termOf(school.terms.find((each) => termKey(each) === asked) ?? school);
  return (
    <ForChosenChild title={t('title')}>
      {(studentId) => <ChildSemester studentId={studentId} term={term} onTerm={setChosen} />}
    </ForChosenChild>
  );
}
