import { absenteesOn, matchesSearch, type Lesson } from '@rehal/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { dotted, ItemCard, ListPage, SearchPill, TickField, type BlankProps } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useAgendaCount, useLessonsWrittenUp } from '../../services/attendance/agendaGaps';
import { useCheckInCount } from '../../services/attendance/checkIns';
import { useWholeSchoolDay } from '../../services/attendance/lessons';
import type { Tone } from '../../theme';
import { derive, together, type Loadable } from '../../utils/loadable';
import { useCheckInCards, type DayCard } from './checkInCards';
import { CountTabs } from './CountTabs';
import { DayJump, DayStepper, usePastDay } from './DayStepper';
import { useDayVerdict, useLessonSummary, whyNoLessons } from './lessonParts';

const PARTS = ['unrecorded', 'noAgenda', 'absent', 'teachers'] as const;
type PartName = (typeof PARTS)[number];

interface Part {
  count: number | undefined;
  tone: Tone;
  cards: () => Loadable<DayCard[]>;
  empty: BlankProps;
}

/** Staff's view of one day. Agenda entries and check-ins are only counted until their list is opened. */
export function SchoolTodayPage() {
  const { t, show } = useWords('attendance');
  const chosen = usePastDay();
  const { day } = chosen;
  const [open, setOpen] = useState<PartName>('unrecorded');
  const [typed, setTyped] = useState('');
  const [showsRecorded, setShowsRecorded] = useState(false);
  const school = derive(useWholeSchoolDay(day), (found) => ({ ...found, absentees: absenteesOn(found.sheets) }));
  const agendaCount = useAgendaCount(day);
  const writtenUp = useLessonsWrittenUp(open === 'noAgenda' ? day : null);
  const checkInCount = useCheckInCount(day);
  const checkIns = useCheckInCards(open === 'teachers' ? day : null);
  const summarizeLesson = useLessonSummary(day);
  const verdictOf = useDayVerdict();

  const cardOf = (lesson: Lesson) => ({
    id: lesson.id,
    title: dotted(lesson.class_name, lesson.subject),
    facts: dotted(show.hours(lesson), lesson.teacher_name),
  });
  const noneLeft =
    school.data?.lessons.length === 0
      ? { icon: CalendarOff, title: whyNoLessons(school.data.holiday), hint: t('lessons.noneHint') }
      : { icon: CircleCheck, title: t('today.allDone'), hint: t('today.allDoneHint') };
  const unwritten = derive(together({ school, writtenUp }), (found) =>
    found.school.lessons.filter(({ id }) => !found.writtenUp.has(id)),
  );
  const unwrittenCount = derive(together({ school, agendaCount }), (found) =>
    Math.max(0, found.school.lessons.length - found.agendaCount),
  );

  const parts: Record<PartName, Part> = {
    unrecorded: {
      count: school.data?.lessons.filter(({ sheet }) => !sheet).length,
      tone: 'waiting',
      empty: noneLeft,
      cards: () =>
        derive(school, ({ lessons }) =>
          lessons
            .filter(({ sheet }) => showsRecorded || !sheet)
            .map((lesson) => {
              const card = cardOf(lesson);
              const { status, counts, openRoster } = summarizeLesson(lesson);
              return { ...card, facts: dotted(card.facts, counts), status, onPress: openRoster };
            }),
        ),
    },
    noAgenda: {
      count: unwritten.data?.length ?? unwrittenCount.data,
      tone: 'neutral',
      empty: noneLeft,
      cards: () =>
        derive(unwritten, (lessons) =>
          lessons.map((lesson) => ({ ...cardOf(lesson), status: { label: t('today.noAgendaYet'), tone: 'neutral' } })),
        ),
    },
    absent: {
      count: school.data?.absentees.length,
      tone: 'bad',
      empty: { icon: CircleCheck, title: t('today.noneAbsent'), hint: t('today.noneAbsentHint') },
      cards: () =>
        derive(school, ({ absentees }) =>
          absentees.map(({ id, name, class_name, lessons }) => {
            const { status, attended, missed } = verdictOf(lessons);
            return { id, title: name, status, facts: [dotted(class_name, attended), ...missed].join('\n') };
          }),
        ),
    },
    teachers: {
      count: checkInCount.data,
      tone: 'good',
      empty: { icon: UserCheck, title: t('checkIn.none'), hint: t('checkIn.noneHint') },
      cards: () => checkIns.cards,
    },
  };
  const cards = parts[open].cards();
  const isNarrowed = typed !== '' && Boolean(cards.data?.length);

  return (
    <>
      <ListPage
        title={t('today.title')}
        actions={<DayJump {...chosen} />}
        toolbar={<DayStepper {...chosen} />}
        above={
          <>
            <CountTabs
              label={t('today.view')}
              tabs={PARTS.map((value) => ({ value, label: t(`today.${value}`), ...parts[value] }))}
              value={open}
              onChange={setOpen}
            />
            {Boolean(cards.data?.length) && <SearchPill label={t('today.search')} value={typed} onChange={setTyped} />}
            {open === 'unrecorded' && Boolean(school.data?.lessons.length) && (
              <TickField label={t('today.showRecorded')} value={showsRecorded} onChange={setShowsRecorded} />
            )}
          </>
        }
        initialRowCount={5}
        read={
          isNarrowed
            ? derive(cards, (all) => all.filter(({ title, facts }) => matchesSearch(typed, title, facts)))
            : cards
        }
        empty={
          isNarrowed ? { icon: Search, title: t('today.noMatch'), hint: t('today.noMatchHint') } : parts[open].empty
        }
        row={(card) => <ItemCard {...card} />}
      />
      {checkIns.sheet}
    </>
  );
}
