import { monthOf, monthSpan, termOf, termOn, type Classroom, type RegisterLine } from '@rehal/domain';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Blank,
  Button,
  FilterChips,
  Line,
  Loaded,
  MonthStepper,
  PageFrame,
  Stack,
  TermStepper,
  Text,
  usePageScrolling,
} from '../../components';
import { useSchool, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import {
  useClassMonth,
  useClassMonthReport,
  useClassSemester,
  useClassSemesterReport,
  useRegisterClasses,
} from '../../services/attendance/registers';
import { themed, useIsDesktop } from '../../theme';
import { derive, type Loadable } from '../../utils/loadable';
import { DownloadButtons, type ReportFormat } from './DownloadButtons';
import { RegisterGrid } from './RegisterGrid';

function useClassChoice(academicYear: string, firstId?: string) {
  const classes = useRegisterClasses(academicYear);
  const [chosenId, choose] = useState(firstId);
  return { classes, choose, room: classes.data?.find(({ id }) => id === chosenId) ?? classes.data?.[0] };
}

function SignatureLine({ office, name }: { office: string; name: string | null }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" grow style={styles.signer}>
      <Text kind="small" ink="muted" center>
        {office}
      </Text>
      <View style={styles.dots} />
      <Text kind="label" center>
        {name}
      </Text>
    </Stack>
  );
}

interface Props extends ReturnType<typeof useClassChoice> {
  title: string;
  actions?: ReactNode;
  stepper: ReactNode;
  read: Loadable<RegisterLine[]>;
  showsDays: boolean;
  download: (room: Classroom, format: ReportFormat) => Promise<void>;
}

function RegisterPage({ classes, room, choose, stepper, read, showsDays, download, ...frame }: Props) {
  const styles = useStyles();
  const { t } = useWords('attendance');
  const { head_name } = useSchool();
  const { contentContainerStyle } = usePageScrolling(showsDays);
  const isDesktop = useIsDesktop();
  const hasMarks = read.data?.some(({ marks }) => marks.some(Boolean));
  const scrollHint = showsDays && !isDesktop ? t('register.scrollHint') : null;
  const hint = hasMarks ? scrollHint : t('register.noMarks');
  const choices = classes.data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const empty = room
    ? { icon: Users, title: t('roster.empty'), hint: t('register.emptyHint') }
    : { icon: Table, title: t('register.noClass'), hint: t('register.noClassHint') };
  return (
    <PageFrame
      {...frame}
      wide={showsDays}
      subtitle={room && t('register.ofClass', { name: room.name })}
      toolbar={
        <>
          {choices.length > 1 && (
            <FilterChips label={t('common:class')} choices={choices} value={room?.id} onChange={choose} />
          )}
          {stepper}
          {Boolean(read.data?.length) && hint && (
            <Text kind="small" ink="muted" center>
              {hint}
            </Text>
          )}
        </>
      }
      footer={room && <DownloadButtons download={(format) => download(room, format)} />}
    >
      {room && read.data?.length ? (
        <RegisterGrid lines={read.data} showsDays={showsDays}>
          <Text kind="small" ink="muted">
            {t('register.key')}
          </Text>
          <Line gap="xl" style={styles.signers}>
            <SignatureLine office={t('register.head')} name={head_name} />
            <SignatureLine office={t('register.homeroom')} name={room.homeroom_teacher_name} />
          </Line>
        </RegisterGrid>
      ) : (
        <View style={contentContainerStyle}>
          <Loaded read={room ? read : derive(classes, () => [])}>{() => <Blank {...empty} />}</Loaded>
        </View>
      )}
    </PageFrame>
  );
}

export function ClassMonthPage() {
  const { t } = useWords('attendance');
  const navigation = useNavigator();
  const school = useSchool();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const choice = useClassChoice((month === thisMonth ? school : termOn(school, monthSpan(month)[1])).academic_year);
  const classId = choice.room?.id;
  const report = useClassMonthReport();
  return (
    <RegisterPage
      {...choice}
      showsDays
      title={t('register.title')}
      actions={
        <Button
          kind="soft"
          size="compact"
          round
          label={t('common:semester')}
          onPress={() => navigation.navigate('ClassSemesterAttendance', { classId })}
        />
      }
      stepper={<MonthStepper value={month} onChange={setMonth} last={thisMonth} />}
      read={useClassMonth(classId, month)}
      download={({ id }, format) => report.run({ class_id: id, month, format })}
    />
  );
}

export function ClassSemesterPage() {
  const { t } = useWords('attendance');
  const [term, setTerm] = useState(termOf(useSchool()));
  const choice = useClassChoice(term.academic_year, useParams<'ClassSemesterAttendance'>()?.classId);
  const report = useClassSemesterReport();
  return (
    <RegisterPage
      {...choice}
      showsDays={false}
      title={t('register.semester')}
      stepper={<TermStepper value={term} onChange={setTerm} />}
      read={useClassSemester(choice.room?.id, term)}
      download={({ id }, format) => report.run({ class_id: id, ...term, format })}
    />
  );
}

const useStyles = themed((palette) => ({
  signers: { alignItems: 'flex-start', justifyContent: 'space-around' },
  signer: { maxWidth: 240 },
  dots: { height: 48, borderBottomWidth: 1, borderColor: palette.outline },
}));
