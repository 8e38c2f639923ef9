import {
  courseKey,
  courseworkEntryId,
  deadlineAt,
  isPastDeadline,
  plusDays,
  schoolInstant,
  termOn,
  type ClassAssignment,
  type CommandInput,
  type Lesson,
  type WorkSubmission,
} from '@rehal/domain';
import { range } from 'es-toolkit';
import { classId, studentId } from './cast';
import type { School } from './connect';
import { coursesOf, inventCoursework, inventScore, studentsWithScores } from './grades';
import type { History } from './history';
import { pickFrom } from './names';
import { writeRecords } from './people';
import { boardPicture } from './pictures';
import type { SchoolPlan } from './plan';

const THEMES: Partial<Record<string, string>> = {
  Fikih: 'pengurusan jenazah',
  "Al-Qur'an Hadis": 'hukum bacaan mad',
  Matematika: 'barisan dan deret',
  Fisika: 'gerak lurus',
  'Bahasa Arab': "jumlah fi'liyah",
  'Bahasa Inggris': 'narrative text',
  'Bahasa Indonesia': 'teks eksposisi',
  'Sejarah Kebudayaan Islam': 'Daulah Abbasiyah',
  Biologi: 'ekosistem',
  Kimia: 'ikatan kimia',
  'Akidah Akhlak': 'asmaul husna',
  Ekonomi: 'permintaan dan penawaran',
};
const TASKS = [
  { kind: 'Rangkuman', instructions: 'Baca materinya di buku paket, lalu tulis rangkuman dengan kalimat sendiri.' },
  { kind: 'Latihan', instructions: 'Kerjakan soal nomor 1 sampai 10 di akhir bab. Sertakan langkah atau alasannya.' },
];

/** For Fikih in X-1, which the cast's teacher teaches, and due tonight. */
export const assignmentInput = (
  school: Pick<School, 'today'>,
  changes: Partial<CommandInput<'saveAssignment'>> = {},
): CommandInput<'saveAssignment'> => ({
  id: 'zakat',
  revision: 0,
  class_id: classId(1),
  subject: 'Fikih',
  title: 'Menghitung zakat mal',
  instructions: 'Pak Umar menyimpan 120 gram emas selama satu tahun. Hitung zakatnya dan tulis dalilnya.',
  due_day: school.today(),
  due_time: '23:59',
  attachment_url: null,
  ...changes,
});

/** The cast's student's answer to `assignmentInput`. */
export const answerInput = (changes: Partial<CommandInput<'submitAnswer'>> = {}): CommandInput<'submitAnswer'> => ({
  assignment_id: 'zakat',
  student_id: studentId(1, 1),
  revision: 0,
  text: 'Zakatnya 2,5% dari 120 gram, yaitu 3 gram emas. Dalilnya At-Taubah ayat 103.',
  file_urls: [],
  accepts_late: false,
  ...changes,
});

/** Work set a week before it is due. Older work is graded, and a few students are late or hand nothing in. */
function inventWork(plan: SchoolPlan, course: Lesson, today: string, dueInDays: number, serial: number) {
  const due = plusDays(today, dueInDays);
  const setOn = plusDays(due, -7);
  const work = inventCoursework(`work-${course.id}-${serial}`, course, termOn(plan.settings, setOn), setOn);
  const due_at = deadlineAt(due, '21:00', 'WIB');
  const { kind, instructions } = pickFrom(TASKS, serial);
  const title = `${kind} ${THEMES[course.subject] ?? course.subject}`;
  const isGraded = dueInDays < -4;

  const submissions = studentsWithScores(plan, course).flatMap((student, seat): WorkSubmission[] => {
    const turn = (seat + serial) % 12;
    const sentOn = plusDays(due, turn === 3 ? 1 : -(turn % 4));
    if (turn === 7 || sentOn >= today) return [];
    const submitted_at = schoolInstant(sentOn, `19:${10 + seat}`, 'WIB').toISOString();
    return [
      {
        id: courseworkEntryId(work.id, student.id),
        assignment_id: work.id,
        student_id: student.id,
        class_id: work.class_id,
        academic_year: work.academic_year,
        semester: work.semester,
        due_at,
        text: `${title} sudah saya tulis di buku tugas. Bukunya saya kumpulkan di meja guru.`,
        file_urls: [],
        submitted_at,
        late: isPastDeadline({ due_at }, submitted_at),
        score: isGraded ? inventScore(seat, serial) : null,
        comment: isGraded ? pickFrom(['Sudah baik dan rapi.', 'Lengkapi dengan contoh.', null], turn) : null,
        corrected_by_name: null,
        revision: isGraded ? 2 : 1,
        work_revision: 1,
      },
    ];
  });
  const assignment: ClassAssignment = {
    ...work,
    course_key: courseKey(course),
    teacher_id: course.teacher_id,
    teacher_name: course.teacher_name,
    title,
    instructions,
    due_at,
    attachment_url: null,
    submitted_count: submissions.length,
    graded_count: isGraded ? submissions.length : 0,
    max_deleted_revision: 0,
  };
  return { assignment, submissions };
}

export const assignmentsHistory: History = async (school, plan, { weeks }) => {
  const today = school.today();
  const past = coursesOf(plan).flatMap((course, index) =>
    range(Math.floor(weeks / 2)).map((round) =>
      inventWork(plan, course, today, ((index * 5 + 7) % 14) - 9 - 14 * round, index + round),
    ),
  );
  await Promise.all([
    writeRecords(
      school,
      'assignments',
      past.map(({ assignment }) => assignment),
    ),
    writeRecords(
      school,
      'submissions',
      past.flatMap(({ submissions }) => submissions),
    ),
  ]);

  const teacher = school.as('teacher', schoolInstant(plusDays(today, -1), '08:20', 'WIB'));
  const attachment_url = await teacher.upload('assignments', 'zakat', boardPicture(9));
  await teacher.run('saveAssignment', assignmentInput(school, { due_day: plusDays(today, 1), attachment_url }));
};
