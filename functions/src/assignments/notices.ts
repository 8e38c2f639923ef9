import {
  fullDayText,
  numberText,
  schoolDate,
  schoolTime,
  timeText,
  type ClassAssignment,
  type Language,
  type Student,
  type WorkSubmission,
  type Zone,
} from '@rehal/domain';
import type { Notice } from '../notifications/notify';

const HEADINGS = {
  set: { id: 'Tugas baru', en: 'New assignment' },
  changed: { id: 'Tugas diubah', en: 'Assignment changed' },
  due: { id: 'Tenggat besok', en: 'Due tomorrow' },
  graded: { id: 'Tugas dinilai', en: 'Assignment graded' },
  returned: { id: 'Tugas dikembalikan', en: 'Assignment returned' },
  answerDeleted: { id: 'Jawaban dihapus tata usaha', en: 'Answer deleted by staff' },
};
const DEADLINE = { id: 'Tenggat', en: 'Due' };
const SCORE = { id: 'Nilai', en: 'Score' };

function noticeOf(
  key: string,
  heading: keyof typeof HEADINGS,
  { id, title, subject }: ClassAssignment,
  student: Student,
  facts: (language: Language) => (string | null)[],
): Notice {
  const wordsIn = (language: Language) => ({
    title: `${HEADINGS[heading][language]}: ${title}`,
    body: [student.name, subject, ...facts(language)].filter(Boolean).join(' · '),
  });
  return {
    // A parent of twins hears about each.
    key: `${key}_${id}_${student.id}`,
    target: { type: 'assignment', id },
    words: { id: wordsIn('id'), en: wordsIn('en') },
  };
}

const deadlineFacts = (assignment: ClassAssignment, zone: Zone) => (language: Language) => {
  const due = new Date(assignment.due_at);
  const day = fullDayText(schoolDate(due, zone), language);
  return [`${DEADLINE[language]} ${day}, ${timeText(schoolTime(due, zone), language)}`];
};

export const assignedNotice = (assignment: ClassAssignment, student: Student, zone: Zone): Notice =>
  noticeOf(
    'assigned',
    assignment.revision > 1 ? 'changed' : 'set',
    assignment,
    student,
    deadlineFacts(assignment, zone),
  );

/** Its key holds the day, so a deadline that is moved gets a reminder of its own. */
export function dueNotice(assignment: ClassAssignment, student: Student, zone: Zone): Notice {
  const key = `work-due_${schoolDate(new Date(assignment.due_at), zone)}`;
  return noticeOf(key, 'due', assignment, student, deadlineFacts(assignment, zone));
}

// Shared by both notices below, so that a deletion replaces the notification of the deleted score.
const RESULT_KEY = 'answer-result';

export const createGradedNotice = (
  assignment: ClassAssignment,
  student: Student,
  { score, comment }: WorkSubmission,
): Notice =>
  noticeOf(RESULT_KEY, score === null ? 'returned' : 'graded', assignment, student, (language) => [
    score === null ? null : `${SCORE[language]} ${numberText(score, language)}`,
    comment,
  ]);

export const createAnswerDeletedNotice = (assignment: ClassAssignment, student: Student): Notice =>
  noticeOf(RESULT_KEY, 'answerDeleted', assignment, student, () => []);
