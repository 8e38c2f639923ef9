import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { dotted, ItemCard, ListPage } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useTeachingDay } from '../../services/attendance/lessons';
import { derive } from '../../utils/loadable';
import { DayJump, DayStepper, usePastDay } from './DayStepper';
import { LessonHours, useLessonSummary, whyNoLessons } from './lessonParts';

export function LessonsPage() {
  const { t } = useWords('attendance');
  const chosen = usePastDay();
  const teaching = useTeachingDay(chosen.day);
  const summarizeLesson = useLessonSummary(chosen.day);
  return (
    <ListPage
      title={t('lessons.title')}
      subtitle={t('lessons.subtitle')}
      actions={<DayJump {...chosen} />}
      toolbar={<DayStepper {...chosen} />}
      read={derive(teaching, ({ lessons }) => lessons)}
      empty={{ icon: CalendarOff, title: whyNoLessons(teaching.data?.holiday), hint: t('lessons.noneHint') }}
      row={(lesson) => {
        const { status, counts, openRoster } = summarizeLesson(lesson);
        return (
          <ItemCard
            leading={<LessonHours {...lesson} />}
            title={lesson.subject}
            facts={dotted(lesson.class_name, counts)}
            status={status}
            onPress={openRoster}
          />
        );
      }}
    />
  );
}
