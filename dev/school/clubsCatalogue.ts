import type { Student } from '@rehal/domain';
import { CAST, studentId } from './cast';
import type { SchoolPlan } from './plan';

export interface DemoClub {
  id: string;
  name: string;
  description: string;
  advisor_ids: string[];
  coach_name: string;
  place: string;
  capacity: number | null;
  open: boolean;
  /** Sets its weekday, so that some clubs meet today whenever the demo is opened. */
  meetsInDays: number;
  quietWeeks: number;
  topics: string[];
  members: (plan: SchoolPlan) => Student[];
}

const OPEN_CLUB = { coach_name: '', capacity: null, open: true, quietWeeks: 0 };
const SENIOR_SCOUTS = 16;

const everyNth =
  (step: number, first: number, ...also: string[]) =>
  ({ students }: SchoolPlan) =>
    students.filter(({ id }, index) => index % step === first || also.includes(id)).slice(0, 60);

function inGrade({ students, classes }: SchoolPlan, grade: number): Student[] {
  const classIds = classes.filter((room) => room.grade_level === grade).map(({ id }) => id);
  return students.filter((student) => classIds.includes(student.class_id));
}

export const DEMO_CLUBS: DemoClub[] = [
  {
    ...OPEN_CLUB,
    id: 'pramuka',
    name: 'Pramuka',
    description: 'Kegiatan wajib kelas X untuk melatih kemandirian, kerja sama, dan kepemimpinan.',
    advisor_ids: [CAST.teacher.id],
    place: 'Lapangan utama',
    open: false,
    meetsInDays: 0,
    topics: [
      'Tali-temali dan pionering',
      'Sandi morse dan semafor',
      'Peta dan kompas',
      'Mendirikan tenda',
      'Baris-berbaris',
    ],
    // 400 in the large school.
    members: (plan) => [...inGrade(plan, 10), ...inGrade(plan, 11).slice(0, SENIOR_SCOUTS)],
  },
  {
    ...OPEN_CLUB,
    id: 'hadrah',
    name: 'Hadrah',
    description: 'Seni rebana dan selawat. Tampil pada peringatan hari besar Islam.',
    advisor_ids: [CAST.teacherParent.id, CAST.teacher.id],
    coach_name: 'Ust. Jamaluddin',
    place: 'Aula',
    meetsInDays: 5,
    topics: ['Pukulan dasar rebana', 'Latihan vokal selawat', 'Variasi pukulan', 'Geladi penampilan'],
    members: everyNth(9, 0, studentId(3, 1), studentId(3, 2)),
  },
  {
    ...OPEN_CLUB,
    id: 'futsal',
    name: 'Futsal',
    description: 'Latihan teknik dan fisik untuk tim madrasah.',
    advisor_ids: [CAST.otherTeacher.id],
    coach_name: 'Deni Firmansyah',
    place: 'GOR Sukamaju',
    capacity: 64,
    meetsInDays: 6,
    topics: ['Operan dan kontrol bola', 'Pola bertahan', 'Laga persahabatan'],
    members: everyNth(8, 7),
  },
  {
    ...OPEN_CLUB,
    id: 'pmr',
    name: 'Palang Merah Remaja',
    description: 'Pertolongan pertama, kesehatan remaja, dan siaga bencana.',
    advisor_ids: [CAST.teacherParent.id],
    place: 'Ruang UKS',
    meetsInDays: 0,
    topics: ['Balut dan bidai', 'Evakuasi dengan tandu', 'Simulasi gempa'],
    members: (plan) => inGrade(plan, 12).slice(0, 12),
  },
  {
    ...OPEN_CLUB,
    id: 'kaligrafi',
    name: 'Kaligrafi',
    description: 'Khat naskhi dan tsuluts, dari huruf tunggal sampai karya hias.',
    advisor_ids: [CAST.otherTeacher.id],
    place: 'Perpustakaan',
    meetsInDays: 2,
    quietWeeks: 3,
    topics: ['Huruf tunggal khat naskhi', 'Menyambung huruf', 'Hiasan mushaf'],
    members: everyNth(11, 4),
  },
];
