import {
  fullDayText,
  missedAmong,
  timeText,
  type Day,
  type Language,
  type MarkedLesson,
  type Student,
} from '@rehal/domain';
import type { Notice } from '../notifications/notify';

const WORDS = {
  id: {
    marks: { present: 'Hadir', sick: 'Sakit', permitted: 'Izin', absent: 'Alpa' },
    missed: (name: string, count: number) => `${name} tidak hadir di ${count} pelajaran`,
    corrected: (name: string) => `Koreksi presensi: ${name} hadir`,
    nothingMissed: 'hadir di semua pelajaran yang tercatat',
  },
  en: {
    marks: { present: 'Present', sick: 'Sick', permitted: 'Permitted', absent: 'Absent' },
    missed: (name: string, count: number) => `${name} missed ${count} ${count === 1 ? 'lesson' : 'lessons'}`,
    corrected: (name: string) => `Attendance corrected: ${name} was present`,
    nothingMissed: 'present at every recorded lesson',
  },
};

/** One item per child and day. It lists every lesson missed so far, or withdraws the earlier news. */
export function absenceNotice(student: Student, date: Day, lessons: readonly MarkedLesson[]): Notice {
  const missed = missedAmong(lessons);
  function wordsIn(language: Language) {
    const words = WORDS[language];
    const listed = missed.map(
      ({ subject, start, mark }) => `${subject} ${timeText(start, language)} (${words.marks[mark]})`,
    );
    return {
      title: missed.length > 0 ? words.missed(student.name, missed.length) : words.corrected(student.name),
      body: `${fullDayText(date, language)}: ${listed.join(', ') || words.nothingMissed}.`,
    };
  }
  return {
    key: `absence_${student.id}_${date}`,
    target: { type: 'attendance_day', id: date },
    words: { id: wordsIn('id'), en: wordsIn('en') },
  };
}
