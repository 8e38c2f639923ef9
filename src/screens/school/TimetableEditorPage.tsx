import { weekdayOf, type Lesson } from '@rehal/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  Blank,
  Button,
  Card,
  DeferredList,
  dotted,
  FilterChips,
  Group,
  Loaded,
  Page,
  RowItem,
  Rows,
  Text,
} from '../../components';
import { useOnline } from '../../context/connection';
import { useSchool, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses, useClassLessons, useTeachers } from '../../services/school/directory';
import { LessonSheet, type LessonSlot } from './LessonSheet';

function DayLessons({
  weekday,
  week,
  onEdit,
}: {
  weekday: number;
  week: Lesson[];
  onEdit: (slot: LessonSlot) => void;
}) {
  const { t, show } = useWords('school');
  const today = useToday();
  const isOnline = useOnline();
  const lessons = week.filter((lesson) => lesson.weekday === weekday);
  const addLink = { label: t('common:add'), onPress: () => onEdit({ weekday }) };
  return (
    <Group label={show.weekday(weekday)} link={isOnline ? addLink : undefined}>
      {lessons.length === 0 ? (
        <Card>
          <Text ink="muted">{t('timetable.freeDay')}</Text>
        </Card>
      ) : (
        <Rows>
          {lessons.map((lesson) => (
            <RowItem
              key={lesson.id}
              title={lesson.subject}
              facts={dotted(
                show.hours(lesson),
                lesson.teacher_name,
                lesson.from > today && t('timetable.startsOn', { day: show.shortDay(lesson.from) }),
              )}
              onPress={() => onEdit({ weekday, lesson })}
            />
          ))}
        </Rows>
      )}
    </Group>
  );
}

/** What has to be set up before there can be a timetable, as the route that does it. */
function useMissingStep() {
  const classes = useClasses().data;
  const teachers = useTeachers().data;
  if (useSchool().subjects.length === 0) return 'Subjects';
  if (teachers?.length === 0) return 'NewAccount';
  return classes?.length === 0 ? 'Classes' : null;
}

export function TimetableEditorPage() {
  const { t } = useWords('school');
  const { school_days } = useSchool();
  const navigation = useNavigator();
  const todayWeekday = weekdayOf(useToday());
  const missing = useMissingStep();
  const classes = useClasses();
  const [classId, setClassId] = useState<string>();
  const [edited, setEdited] = useState<LessonSlot>();
  const room = classes.data?.find(({ id }) => id === classId) ?? classes.data?.[0];
  const lessons = useClassLessons(room?.id);
  const week = (lessons.data ?? []).filter(({ to }) => to === null).sort((a, b) => (a.start < b.start ? -1 : 1));
  const add = () => setEdited({ weekday: school_days.find((day) => day >= todayWeekday) ?? Math.min(...school_days) });

  if (missing)
    return (
      <Page title={t('timetable.title')}>
        <Blank
          icon={CalendarClock}
          title={t('timetable.none')}
          hint={t('timetable.needs')}
          action={{ label: t(`timetable.missing.${missing}`), onPress: () => navigation.navigate(missing) }}
        />
      </Page>
    );
  return (
    <Page
      title={t('timetable.title')}
      subtitle={t('timetable.subtitle')}
      toolbar={
        classes.data && (
          <FilterChips
            label={t('common:class')}
            choices={classes.data.map(({ id, name }) => ({ value: id, label: name }))}
            value={room?.id}
            onChange={setClassId}
          />
        )
      }
      footer={<Button icon={Plus} label={t('timetable.add')} disabled={!lessons.data} needsNetwork onPress={add} />}
    >
      <Loaded<unknown> read={room ? lessons : classes}>
        {() =>
          week.length === 0 ? (
            <Blank icon={CalendarClock} title={t('timetable.emptyWeek')} hint={t('timetable.emptyWeekHint')} />
          ) : (
            <DeferredList initialCount={2}>
              {school_days.map((weekday) => (
                <DayLessons key={weekday} weekday={weekday} week={week} onEdit={setEdited} />
              ))}
            </DeferredList>
          )
        }
      </Loaded>
      {edited && room && <LessonSheet {...edited} room={room} week={week} onClose={() => setEdited(undefined)} />}
    </Page>
  );
}
