import {
  blankSchool,
  DAYS_OF_WEEK,
  plusDays,
  searchKeys,
  termKey,
  usualTermOn,
  type Classroom,
  type Day,
  type Lesson,
  type Role,
  type SchoolSettings,
  type Student,
} from '@rehal/domain';
import { uniqBy } from 'es-toolkit';
import { CAST, classId, lessonId, parentId, studentId, studentUserId } from './cast';
import { inventName, pickFrom } from './names';

export interface Person {
  id: string;
  login: string;
  name: string;
  roles: Role[];
}

const SUBJECTS = [
  'Fikih',
  "Al-Qur'an Hadis",
  'Matematika',
  'Fisika',
  'Bahasa Arab',
  'Bahasa Inggris',
  'Bahasa Indonesia',
  'Sejarah Kebudayaan Islam',
  'Biologi',
  'Kimia',
  'Akidah Akhlak',
  'Ekonomi',
];
const PERIODS = [
  ['07:00', '08:30'],
  ['08:30', '10:00'],
  ['10:15', '11:45'],
  ['12:45', '14:15'],
] as const;
const NAMED_STUDENTS: Record<string, string> = {
  [studentId(1, 1)]: CAST.student.name,
  [studentId(2, 1)]: 'Maryam Nur Hakim',
  [studentId(3, 1)]: 'Khadijah Zahra Hakim',
  [studentId(2, 2)]: CAST.otherStudent.name,
};
const SHARED_PARENTS: Record<string, string> = {
  [studentId(2, 1)]: CAST.parent.id,
  [studentId(3, 1)]: CAST.parent.id,
  [studentId(3, 2)]: CAST.teacherParent.id,
};

const digits = (value: number, count: number) => String(value).padStart(count, '0');
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function planSettings(today: Day): SchoolSettings {
  return {
    ...blankSchool(today),
    name: 'MA Nurul Ilmi',
    foundation: 'Yayasan Pendidikan Islam Nurul Ilmi',
    address: 'Jl. Pesantren No. 12, Sukamaju',
    city: 'Tasikmalaya',
    phone: '(0265) 000111',
    nsm: '131200000001',
    npsn: '20000001',
    head_name: 'H. Mahmud Yunus, M.Pd.',
    head_number: '197501012005011001',
    bank_accounts: [{ bank: 'BSI', number: '7000000001', holder: 'MA Nurul Ilmi' }],
    // Every day, so that there are lessons whenever the demo is opened.
    school_days: [...DAYS_OF_WEEK],
    subjects: SUBJECTS,
    terms: uniqBy(
      [185, 90, 0].map((ago) => usualTermOn(plusDays(today, -ago))),
      termKey,
    ),
  };
}

function planTeachers(count: number): Person[] {
  const others = upTo(count - 3).map((n) => ({
    id: `teacher-${n + 3}`,
    login: String(2003 + n),
    name: inventName(n % 2 ? 'P' : 'L', n + 100),
  }));
  return [CAST.teacher, CAST.teacherParent, ...others, CAST.otherTeacher].map((person) => ({
    ...person,
    roles: person === CAST.teacherParent ? ['teacher', 'parent'] : ['teacher'],
  }));
}

/** A school with classes X-1, XI-1, XII-1, X-2… of the given sizes (at least three classes of two). */
export function planSchool(today: Day, classSizes: readonly number[]) {
  const settings = planSettings(today);
  const { academic_year } = settings;
  const { from } = pickFrom(settings.terms, 0);
  const teachers = planTeachers(classSizes.length + PERIODS.length - 1);
  // Shifting by class gives each teacher one class per period: the first teacher has X-1, then XI-1, then XII-1.
  const teacherOf = (room: number, period: number) => pickFrom(teachers, teachers.length + period - room);
  const people: Person[] = [{ ...CAST.staff, roles: ['staff'] }, { ...CAST.otherStaff, roles: ['staff'] }, ...teachers];
  const classes: Classroom[] = [];
  const lessons: Lesson[] = [];
  const students: Student[] = [];

  classSizes.forEach((size, index) => {
    const room = index + 1;
    const class_id = classId(room);
    const class_name = `${pickFrom(['X', 'XI', 'XII'], index)}-${Math.floor(index / 3) + 1}`;
    const grade_level = 10 + (index % 3);
    const homeroom = teacherOf(room, 1);
    classes.push({
      id: class_id,
      name: class_name,
      grade_level,
      homeroom_teacher_id: homeroom.id,
      homeroom_teacher_name: homeroom.name,
      academic_year,
      archived: false,
    });

    for (const weekday of DAYS_OF_WEEK) {
      PERIODS.forEach(([start, end], slot) => {
        const teacher = teacherOf(room, slot + 1);
        const subject = pickFrom(SUBJECTS, 2 * teachers.indexOf(teacher) + ((weekday + 1) % 2));
        lessons.push({
          id: lessonId(room, weekday, slot + 1),
          class_id,
          class_name,
          subject,
          teacher_id: teacher.id,
          teacher_name: teacher.name,
          weekday,
          start,
          end,
          academic_year,
          from,
          to: null,
        });
      });
    }

    for (const seat of upTo(size)) {
      const id = studentId(room, seat);
      const gender = seat % 2 ? 'P' : 'L';
      const name = NAMED_STUDENTS[id] ?? inventName(gender, students.length);
      const nis = `26${digits(room, 2)}${digits(seat, 2)}`;
      const parent = SHARED_PARENTS[id] ?? parentId(room, seat);
      people.push({ id: studentUserId(room, seat), login: nis, name, roles: ['student'] });
      if (!SHARED_PARENTS[id]) {
        const parentName =
          Object.values(CAST).find((each) => each.id === parent)?.name ?? inventName('L', students.length + 50);
        people.push({
          id: parent,
          login: `0800000${digits(room, 2)}${digits(seat, 3)}`,
          name: parentName,
          roles: ['parent'],
        });
      }
      students.push({
        id,
        user_id: studentUserId(room, seat),
        name,
        nis,
        nisn: `0099${nis}`,
        gender,
        birth_place: pickFrom(['Tasikmalaya', 'Garut', 'Ciamis', 'Bandung'], seat),
        birth_date: plusDays(`${Number(academic_year.slice(0, 4)) - 6 - grade_level}-07-01`, (seat * 37) % 365),
        address: `Kp. Sukamaju RT ${digits((seat % 9) + 1, 2)}, Tasikmalaya`,
        photo_url: null,
        class_id,
        class_name,
        class_history: [{ class_id, from, to: null }],
        class_ids: [class_id],
        parent_ids: [parent],
        active: true,
        search_keys: searchKeys(name, nis),
      });
    }
  });
  return { settings, people, teachers, classes, lessons, students };
}

export type SchoolPlan = ReturnType<typeof planSchool>;
