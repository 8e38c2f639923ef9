import type { Day, Instant } from '../core/days';
import type { SchoolSettings, StudentStamp, Term } from '../school/records';

export type AyahPlace = [surah: number, ayah: number];

/** In mushaf order, both ends included. */
export interface AyahRange {
  from: AyahPlace;
  to: AyahPlace;
}

/** Ayahs counted through the whole mushaf (1 to 6,236), or another material's items. Both ends are included. */
export interface Stretch {
  from: number;
  to: number;
}

export type JuzDivision = SchoolSettings['juz_division'];

export const RECITAL_KINDS = ['ziyadah', 'murojaah', 'tasmi'] as const;
export type RecitalKind = (typeof RECITAL_KINDS)[number];

export const RECITAL_GRADES = ['A', 'B', 'C', 'repeat'] as const;
export type RecitalGrade = (typeof RECITAL_GRADES)[number];

export const UNHEARD_KINDS = ['absent', 'udzur'] as const;
export type UnheardKind = (typeof UNHEARD_KINDS)[number];

/** `backward` goes surah by surah from An-Nas, each surah from its first ayah. */
export const LEARNING_ORDERS = ['backward', 'forward'] as const;
export type LearningOrder = (typeof LEARNING_ORDERS)[number];

export const MOST_IN_CIRCLE = 60;

export interface StudyCircle {
  id: string;
  name: string;
  teacher_ids: string[];
  /** In the order of `teacher_ids`. */
  teacher_names: string[];
  student_ids: string[];
  archived: boolean;
  revision: number;
}

/** Hadith, doa, nazham and the like: a name and a count of items. */
export interface OtherMaterial {
  id: string;
  name: string;
  item_count: number;
  archived: boolean;
}

/** Its id is the semester's `termKey`. */
export interface SemesterTargets extends Term {
  id: string;
  /** New pages to learn. */
  grades: { level: number; pages: number | null }[];
  due_on: Day;
}

interface LogEntry extends StudentStamp {
  id: string;
  date: Day;
  circle_id: string | null;
  teacher_id: string;
  teacher_name: string;
  /** The summary keeps the latest log of each track. */
  track: string;
  created_at: Instant;
}

export interface Recital extends LogEntry {
  kind: RecitalKind;
  /** Null for the Quran. */
  material_id: string | null;
  /** The surah or material, and the range, in words. */
  unit: string;
  range: string;
  /** In the order recited. The Quran fills `ranges`; other material fills `items`. */
  ranges: AyahRange[];
  items: Stretch[];
  /** Its pages, or its material, so that a correction finds just the logs that overlap it. */
  overlap_keys: string[];
  grade: RecitalGrade;
  note: string;
  examiner: string | null;
  score: number | null;
  revision: number;
}

/** A day on which the student was not heard. Its id is `{student}_{date}`. */
export interface UnheardDay extends LogEntry {
  kind: UnheardKind;
  grade: null;
}

export type RecitalLog = Recital | UnheardDay;

/** Stretches, each with a day, as `packDated` writes them. */
export interface RecitalLayers {
  /** When each ayah first passed as ziyadah or tasmi'. */
  learned: string;
  /** When it last passed as any kind. */
  revised: string;
  /** When it last passed a tasmi'. */
  tested: string;
}

/** Follows from the logs alone. It holds no juz and no semester, so neither setting can outdate it. */
export interface RecitalSummary {
  /** By material id, or `quran`. */
  books: Record<string, RecitalLayers>;
  /** By track, as `packLatest` writes it. */
  latest: Record<string, string>;
}

/** Its id is the student's. */
export interface HifzProgress {
  id: string;
  student_id: string;
  circle_id: string | null;
  order: LearningOrder;
  /** What the student arrived knowing, packed with the day on which each part was entered. */
  opening: string;
  /** Exceptions to the grade's target, in pages by `termKey`. */
  own_targets: Record<string, number>;
  summary: RecitalSummary;
}

export interface MemorizationCollections {
  circles: StudyCircle;
  memorization_logs: RecitalLog;
  memorization_progress: HifzProgress;
  memorization_materials: OtherMaterial;
  memorization_targets: SemesterTargets;
}
