import {
  canUndoSemester,
  getEarliestYearStart,
  isNextYearTooEarly,
  shiftedYear,
  termSpan,
  type Term,
} from '@rehal/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { askUser, Button, ItemCard, Page, toast } from '../../components';
import { useSchool, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses } from '../../services/school/directory';
import { useSwitchSemester } from '../../services/school/manage';
import { useYearCensus } from '../../services/school/useYearCensus';

function SemesterSwitch({ to, way }: { to: Term; way: 'next' | 'back' }) {
  const { t, show } = useWords('school');
  const { run, busy } = useSwitchSemester();
  const [label, body] = [t(`term.${way}`), t(`term.${way}Hint`)];
  async function change() {
    if (!(await askUser({ title: t('term.ask', { term: show.term(to) }), body, confirm: label }))) return;
    await run(to);
    toast(t('common:saved'));
  }
  return (
    <ItemCard icon={CalendarSync} title={show.term(to)} facts={body}>
      <Button kind={way === 'next' ? 'solid' : 'soft'} label={label} busy={busy} needsNetwork onPress={change} />
    </ItemCard>
  );
}

function NextYearCard() {
  const { t, show } = useWords('school');
  const { t: translateEnrolment } = useWords('enrolment');
  const school = useSchool();
  const today = useToday();
  const navigation = useNavigator();
  // Prefetches the next screen's preview.
  useYearCensus(useClasses().data, []);
  const title = t('year.named', { year: shiftedYear(school.academic_year, 1) });
  if (isNextYearTooEarly(school, today)) {
    const day = show.day(getEarliestYearStart(school));
    return <ItemCard icon={GraduationCap} title={title} facts={translateEnrolment('yearAvailableFrom', { day })} />;
  }
  return (
    <ItemCard icon={GraduationCap} title={title} facts={t('year.hint')}>
      <Button
        kind={school.semester === 2 ? 'solid' : 'soft'}
        label={t('year.prepare')}
        needsNetwork
        onPress={() => navigation.navigate('NewYear')}
      />
    </ItemCard>
  );
}

export function NewTermPage() {
  const { t, show } = useWords('school');
  const school = useSchool();
  const today = useToday();
  const { academic_year, semester } = school;
  return (
    <Page title={t('term.title')}>
      <ItemCard
        icon={CalendarCheck}
        title={show.term(school)}
        facts={t('students.since', { day: show.day(termSpan(school, school).from) })}
        status={{ label: t('term.current'), tone: 'good' }}
      />
      {semester === 1 && <SemesterSwitch way="next" to={{ academic_year, semester: 2 }} />}
      {canUndoSemester(school, today) && <SemesterSwitch way="back" to={{ academic_year, semester: 1 }} />}
      <NextYearCard />
    </Page>
  );
}
