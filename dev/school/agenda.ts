import {
  blankAgendaEntry,
  daysFromTo,
  lessonsOn,
  plusDays,
  schoolInstant,
  type AgendaEntry,
  type Day,
  type Lesson,
} from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { LESSON_NOTES, LESSON_STAGES, TOPICS_BY_SUBJECT } from './agendaTopics';
import { CAST } from './cast';
import type { History } from './history';
import { pickFrom } from './names';
import { writeRecords } from './people';
import { boardPicture } from './pictures';

const CAST_TEACHERS: string[] = [CAST.teacher.id, CAST.teacherParent.id, CAST.otherTeacher.id];
// A semester for every teacher would be 20,000 entries, which slows each of the emulator's queries.
const WEEKS_FOR_OTHER_TEACHERS = 3;

/** An entry as its teacher's phone first submits it. */
export const submittedAgenda = (lesson: Lesson, date: Day, written: Partial<AgendaEntry> = {}): AgendaEntry => ({
  ...blankAgendaEntry(lesson, date),
  topic: 'Zakat mal dan nisabnya',
  updated_at: schoolInstant(date, lesson.end, 'WIB').toISOString(),
  revision: 1,
  draft_id: 'first-draft',
  ...written,
});

export const agendaHistory: History = async (school, { lessons }, { weeks }) => {
  const today = school.today();
  const events = await list(school.db.all('events'));
  const othersFrom = plusDays(today, -7 * WEEKS_FOR_OTHER_TEACHERS);
  const meetings = new Map<string, number>();

  function writeUp(lesson: Lesson, date: Day) {
    const course = lesson.class_id + lesson.subject;
    const meeting = meetings.get(course) ?? meetings.size;
    meetings.set(course, meeting + 1);
    const topic = pickFrom(
      TOPICS_BY_SUBJECT[lesson.subject] ?? [lesson.subject],
      Math.floor(meeting / LESSON_STAGES.length),
    );
    const { name, material } = pickFrom(LESSON_STAGES, meeting);
    return submittedAgenda(lesson, date, {
      topic: `${topic}: ${name}`,
      material,
      notes: pickFrom(LESSON_NOTES, meeting),
    });
  }

  const entries = daysFromTo(plusDays(today, -7 * weeks), plusDays(today, -1)).flatMap((date) =>
    lessonsOn(lessons, events, date)
      .filter(({ teacher_id }) => date >= othersFrom || CAST_TEACHERS.includes(teacher_id))
      .map((lesson) => writeUp(lesson, date)),
  );
  await Promise.all(
    CAST_TEACHERS.map(async (teacher, variant) => {
      const latest = entries.findLast(({ teacher_id }) => teacher_id === teacher);
      latest?.photo_urls.push(await school.as(teacher).upload('agenda_entries', latest.id, boardPicture(variant)));
    }),
  );
  await writeRecords(school, 'agenda_entries', entries);
};
