import type { Role } from '@rehal/domain';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Deferred, HeaderLine, Stack, usePageScrolling } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { ready } from '../../utils/loadable';
import { UnsentAgenda } from '../agenda/UnsentAgenda';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { WorkDueLine } from '../assignments/WorkDueLine';
import { ChildDayLine, NextLessonLine, TeacherNowLines, UnrecordedLessonsLine } from '../attendance/homeLines';
import { ClassSchedule, TeacherSchedule } from '../attendance/TodaySchedule';
import { BillsDueLine, ProofsWaitingLine } from '../finance/homeLines';
import { SetupSteps } from '../school/SetupSteps';
import { CutRuns } from './CutRuns';
import { HomeHeader, homeStyles } from './HomeHeader';
import { HomeGroups, HomeTiles } from './HomeMenu';
import { HomePrefetch } from './HomePrefetch';

function NoStudentLine() {
  const { t } = useWords('common');
  return (
    <HeaderLine
      icon={UserX}
      label={t('roles.student')}
      read={ready(null)}
      content={() => ({ title: t('students.noChild'), facts: t('students.noChildHint') })}
    />
  );
}

/** What goes in the header's card, and what comes first below it. */
function cardsFor(role: Role, studentId: string | null): { now: ReactNode; first?: ReactNode } {
  if (role === 'teacher')
    return {
      now: <TeacherNowLines />,
      first: (
        <>
          <UnsentAgenda />
          <TeacherSchedule />
        </>
      ),
    };
  if (role === 'staff')
    return {
      now: (
        <>
          <ProofsWaitingLine />
          <UnrecordedLessonsLine />
        </>
      ),
      first: (
        <>
          <CutRuns />
          <SetupSteps />
        </>
      ),
    };
  if (!studentId) return { now: <NoStudentLine /> };
  const [Upper, Lower] = role === 'parent' ? [ChildDayLine, BillsDueLine] : [NextLessonLine, WorkDueLine];
  return {
    now: (
      <>
        <Upper studentId={studentId} />
        <Lower studentId={studentId} />
      </>
    ),
    first: <ClassSchedule studentId={studentId} />,
  };
}

export function HomePage() {
  const { role, studentId } = useSession();
  const { refreshControl } = usePageScrolling();
  const { now, first } = cardsFor(role, studentId);
  return (
    <ScrollView refreshControl={refreshControl}>
      <HomeHeader>{now}</HomeHeader>
      <Stack gap="lg" style={[homeStyles.column, homeStyles.body]}>
        {first}
        <HomeTiles />
        <Deferred>
          <HomeGroups />
          <LatestAnnouncements />
          <HomePrefetch />
        </Deferred>
      </Stack>
    </ScrollView>
  );
}
