import { lessonToRecord, monthOf, type Day } from '@rehal/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useCallback } from 'react';
import { askUser, Button, dotted, HeaderLine } from '../../components';
import { useTimeOfDay, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { usePreloadRoute } from '../../navigation/usePreloadRoute';
import { useClockTeacher, useOwnCheckIn } from '../../services/attendance/checkIns';
import { useLearningDay, useRecordingProgress, useTeachingDay } from '../../services/attendance/lessons';
import { useAttendanceMonth } from '../../services/attendance/months';
import { useDayVerdict, useLessonSummary, whyNoLessons } from './lessonParts';
import { usePreloadRoster } from './usePreloadRoster';

function OwnCheckInLine() {
  const { t, show } = useWords('attendance');
  const clock = useClockTeacher();
  async function leave(leaving: Day) {
    const question = { title: t('checkIn.askOut'), body: t('checkIn.askOutBody'), confirm: t('checkIn.out') };
    if (await askUser(question)) await clock.run({ leaving });
  }
  const look = { size: 'compact', round: true, busy: clock.busy, needsNetwork: true } as const;
  return (
    <HeaderLine
      icon={UserCheck}
      label={t('checkIn.mine')}
      read={useOwnCheckIn(useToday())}
      content={(record) => {
        if (!record) {
          const trailing = <Button {...look} label={t('checkIn.in')} onPress={() => clock.run({ leaving: null })} />;
          return { title: t('checkIn.notYet'), trailing };
        }
        const came = t('checkIn.came', { time: show.clock(record.check_in) });
        if (record.check_out) return { title: dotted(came, t('checkIn.left', { time: show.clock(record.check_out) })) };
        return {
          title: came,
          trailing: <Button {...look} kind="glass" label={t('checkIn.out')} onPress={() => leave(record.date)} />,
        };
      }}
    />
  );
}

function LessonToRecordLine() {
  const { t, show } = useWords('attendance');
  const navigation = useNavigator();
  const today = useToday();
  const teaching = useTeachingDay(today);
  const summarizeLesson = useLessonSummary(today);
  const lesson = lessonToRecord(teaching.data?.lessons ?? [], useTimeOfDay());
  usePreloadRoster(lesson, today);

  return (
    <HeaderLine
      icon={ClipboardCheck}
      label={t(lesson ? 'home.take' : 'home.schoolToday')}
      read={teaching}
      content={({ lessons, holiday }) =>
        lesson
          ? {
              title: dotted(lesson.subject, lesson.class_name),
              facts: show.hours(lesson),
              onPress: summarizeLesson(lesson).openRoster,
            }
          : {
              title: lessons.length > 0 ? t('home.allRecorded') : whyNoLessons(holiday),
              onPress: () => navigation.navigate('Tabs', { screen: 'MainTab' }),
            }
      }
    />
  );
}

export function TeacherNowLines() {
  return (
    <>
      <OwnCheckInLine />
      <LessonToRecordLine />
    </>
  );
}

export function UnrecordedLessonsLine() {
  const { t } = useWords('attendance');
  const navigation = useNavigator();
  const onPress = () => navigation.navigate('SchoolToday');
  return (
    <HeaderLine
      icon={ClipboardCheck}
      label={t('home.schoolToday')}
      read={useRecordingProgress(useToday())}
      content={({ done, total, holiday }) =>
        total === 0
          ? { title: whyNoLessons(holiday), onPress }
          : {
              title: done < total ? t('home.unrecorded', { count: total - done }) : t('home.allRecorded'),
              facts: t('home.recordedOf', { done, total }),
              onPress,
            }
      }
    />
  );
}

export function ChildDayLine({ studentId }: { studentId: string }) {
  const { t, show } = useWords('attendance');
  const navigation = useNavigator();
  const today = useToday();
  const verdictOf = useDayVerdict();
  usePreloadRoute(useCallback(() => navigation.preload('ChildAttendance'), [navigation]));
  return (
    <HeaderLine
      icon={CalendarCheck}
      label={t('home.childDay')}
      read={useAttendanceMonth(studentId, monthOf(today))}
      content={({ days, rate }) => {
        const day = days.find(({ id }) => id === today);
        const verdict = day && verdictOf(day.lessons);
        return {
          title: verdict?.status.label ?? t('home.nothingYet'),
          facts: dotted(verdict?.attended, rate !== null && t('home.monthRate', { rate: show.percent(rate) })),
          onPress: () => navigation.navigate('ChildAttendance'),
        };
      }}
    />
  );
}

export function NextLessonLine({ studentId }: { studentId: string }) {
  const { t, show } = useWords('attendance');
  const now = useTimeOfDay();
  const learning = useLearningDay(studentId);
  const lesson = learning.data?.lessons.find(({ end }) => now < end);
  return (
    <HeaderLine
      icon={BookOpen}
      label={t(lesson && lesson.start <= now ? 'home.currentLesson' : 'home.nextLesson')}
      read={learning}
      content={({ lessons, holiday }) =>
        lesson
          ? { title: lesson.subject, facts: dotted(show.hours(lesson), lesson.teacher_name) }
          : { title: lessons.length > 0 ? t('home.finished') : whyNoLessons(holiday) }
      }
    />
  );
}
