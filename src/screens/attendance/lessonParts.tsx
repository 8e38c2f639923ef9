import {
  hasChangedMarks,
  MARKS,
  markOfDay,
  missedAmong,
  type Day,
  type LessonWithSheet,
  type MarkedLesson,
  type MarkTally,
  type SchoolEvent,
  type TimeOfDay,
} from '@rehal/domain';
import { StyleSheet, View } from 'react-native';
import { dotted, MARK_TONES, Text } from '../../components';
import { useTimeOfDay, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { i18n } from '../../locales';
import { useNavigator } from '../../navigation/types';
import { useSeedRoster } from '../../services/attendance/roster';
import { useUnsentMarksLookup } from '../../services/attendance/unsentMarks';
import { SPACE, useSubjectInk, type Tone } from '../../theme';

export interface StatusPill {
  label: string;
  tone: Tone;
}

export const whyNoLessons = (holiday: SchoolEvent | undefined): string =>
  holiday ? i18n.t('attendance:lessons.holiday', { title: holiday.title }) : i18n.t('attendance:lessons.none');

/** A lesson's times, beside a bar in its subject's colour. */
export function LessonHours({ subject, start, end }: { subject: string; start: TimeOfDay; end: TimeOfDay }) {
  const { show } = useWords('attendance');
  return (
    <View style={[styles.hours, { borderColor: useSubjectInk(subject) }]}>
      <Text kind="label">{show.time(start)}</Text>
      <Text kind="small" ink="muted">
        {show.time(end)}
      </Text>
    </View>
  );
}

/** Returns a function that gives a listed lesson's status pill, mark counts and `openRoster` handler. */
export function useLessonSummary(date: Day) {
  const { t } = useWords('attendance');
  const navigation = useNavigator();
  const seedRoster = useSeedRoster();
  const getUnsentMarks = useUnsentMarksLookup(date);
  const isToday = date === useToday();
  const now = useTimeOfDay();

  function getStatus({ id, start, sheet }: LessonWithSheet): StatusPill {
    if (hasChangedMarks(getUnsentMarks(id), sheet)) return { label: t('roster.unsent'), tone: 'bad' };
    if (sheet) return { label: t('lessons.recorded'), tone: 'good' };
    if (isToday && now < start) return { label: t('lessons.upcoming'), tone: 'plain' };
    return { label: t('lessons.open'), tone: 'waiting' };
  }

  const formatTally = (tally: MarkTally) =>
    dotted(...MARKS.filter((mark) => tally[mark] > 0).map((mark) => `${t(`common:marks.${mark}`)} ${tally[mark]}`));

  return (lesson: LessonWithSheet) => ({
    status: getStatus(lesson),
    counts: lesson.sheet ? formatTally(lesson.sheet.tally) : '',
    openRoster() {
      seedRoster(lesson, date);
      navigation.navigate('LessonRoster', { session: lesson.id, date });
    },
  });
}

/** For a student's day: one status, and the lessons missed. */
export function useDayVerdict() {
  const { t, show } = useWords('attendance');
  return (lessons: readonly MarkedLesson[]) => {
    const missed = missedAmong(lessons);
    const mark = markOfDay(lessons.map((lesson) => lesson.mark)) ?? 'present';
    const status: StatusPill =
      mark === 'present' && missed.length > 0
        ? { label: t('child.partly'), tone: 'waiting' }
        : { label: t(`common:marks.${mark}`), tone: MARK_TONES[mark] };
    return {
      status,
      attended: t('child.attended', { present: lessons.length - missed.length, count: lessons.length }),
      missed: missed.map(
        (lesson) => `${show.time(lesson.start)} ${lesson.subject} (${t(`common:marks.${lesson.mark}`)})`,
      ),
    };
  };
}

const styles = StyleSheet.create({ hours: { minWidth: 52, paddingRight: SPACE.sm, borderRightWidth: 3 } });
