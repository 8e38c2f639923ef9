import type { Day, Span, TimeOfDay, Zone } from '../core/days';

export type Semester = 1 | 2;

export interface Term {
  /** `2026/2027` */
  academic_year: string;
  semester: Semester;
}

export interface DatedTerm extends Term {
  from: Day;
}

export interface BankAccount {
  bank: string;
  number: string;
  holder: string;
}

/** What heads every PDF. An issued document keeps its own copy. */
export interface Letterhead {
  name: string;
  /** The foundation (yayasan) above the school's name. */
  foundation: string;
  address: string;
  city: string;
  phone: string;
  nsm: string;
  npsn: string;
  logo_url: string | null;
  head_name: string;
  head_number: string;
}

export interface SchoolSettings extends Letterhead, Term {
  id: string;
  bank_accounts: BankAccount[];
  zone: Zone;
  school_days: number[];
  subjects: string[];
  /** Every semester so far, oldest first. The last is the current one. */
  terms: DatedTerm[];
  juz_division: 'madinah' | 'kemenag';
}

export interface Classroom {
  id: string;
  name: string;
  grade_level: number;
  homeroom_teacher_id: string | null;
  homeroom_teacher_name: string | null;
  academic_year: string;
  archived: boolean;
}

/** A weekly lesson, on the timetable from `from` to `to`. */
export interface Lesson extends Span {
  id: string;
  class_id: string;
  class_name: string;
  subject: string;
  teacher_id: string;
  teacher_name: string;
  weekday: number;
  start: TimeOfDay;
  end: TimeOfDay;
  academic_year: string;
}

export interface ClassStay extends Span {
  class_id: string;
}

export interface Student {
  id: string;
  user_id: string;
  name: string;
  nis: string | null;
  nisn: string | null;
  gender: 'L' | 'P' | null;
  birth_place: string | null;
  birth_date: Day | null;
  address: string | null;
  photo_url: string | null;
  /** The current class; for a leaver, the last one. */
  class_id: string;
  class_name: string;
  class_history: ClassStay[];
  /** Every class in the history, so that one query finds a past roster. */
  class_ids: string[];
  parent_ids: string[];
  /** False once the student has left the school. */
  active: boolean;
  search_keys: string[];
}

/** What a record about one student carries, fixed when the record is made. */
export interface StudentStamp extends Term {
  student_id: string;
  class_id: string;
}

export interface SchoolCollections {
  school: SchoolSettings;
  classes: Classroom;
  sessions: Lesson;
  students: Student;
}
