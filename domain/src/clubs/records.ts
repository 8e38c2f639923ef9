import type { Day, Instant, Span, TimeOfDay } from '../core/days';
import type { Mark } from '../core/marks';
import type { StudentStamp, Term } from '../school/records';
import { termKey } from '../school/terms';

/** Keeps a roster, with those who left lately, well inside Firestore's 1 MB for a document. */
export const MOST_CLUB_MEMBERS = 1500;
export const MOST_MEETING_PHOTOS = 5;

export interface ClubTime {
  weekday: number;
  start: TimeOfDay;
  end: TimeOfDay;
}

export interface Club extends ClubTime {
  id: string;
  name: string;
  description: string;
  picture_url: string | null;
  /** The first of `advisor_ids`, who signs the report. */
  advisor_id: string;
  advisor_ids: string[];
  advisor_names: string[];
  coach_name: string;
  place: string;
  capacity: number | null;
  /** Whether students may ask to join. */
  open: boolean;
  archived: boolean;
  member_count: number;
  created_on: Day;
  last_met_on: Day | null;
  /** Coming days with no meeting, so that a schedule need not read the log. */
  cancelled_days: Day[];
  revision: number;
}

export interface ClubMember {
  id: string;
  club_id: string;
  student_id: string;
  /** Each time in the club, oldest first. Only the last can be open. */
  spans: Span[];
  /** True while the last span is open. */
  current: boolean;
  /** Such as Ketua; empty for an ordinary member. */
  office: string;
  /** The last value of `office` in each semester in which it changed, keyed by `termKey`. */
  office_history: Record<string, string>;
}

export interface ClubStudent {
  /** The student's id. */
  id: string;
  name: string;
  class_name: string;
}

export interface ClubRosterLine extends ClubStudent, Pick<ClubMember, 'spans' | 'office'> {
  class_id: string;
}

/** The members of this semester and the last, by name, so that a club of 400 is one read. Its id is the club's. */
export interface ClubRoster {
  id: string;
  members: ClubRosterLine[];
}

export interface ClubRequest {
  id: string;
  club_id: string;
  student_id: string;
  student_name: string;
  class_name: string;
  /** The id that the phone gave this asking, so that a late retry does not reopen an answered request. */
  attempt: string;
  status: 'pending' | 'accepted' | 'declined';
  reason: string;
  asked_at: Instant;
}

/** It holds no marks, because every member's family reads it. */
export interface ClubMeeting extends Term {
  id: string;
  club_id: string;
  date: Day;
  /** Empty for a meeting that was cancelled before it was logged. */
  topic: string;
  notes: string;
  photo_urls: string[];
  cancelled: boolean;
  cancel_reason: string;
  revision: number;
}

/** A semester's page of the paper register: a column for each meeting and a row for each member. */
export interface ClubRegister {
  id: string;
  meetings: Pick<ClubMeeting, 'id' | 'date' | 'cancelled'>[];
  /** By student: one letter for each meeting, such as `--HHAS`. */
  rows: Record<string, string>;
}

export interface ClubMark {
  meeting_id: string;
  date: Day;
  mark: Mark;
}

/** The family's copy of one member's row in the register, without cancelled meetings. */
export interface ClubAttendance extends StudentStamp {
  id: string;
  club_id: string;
  marks: ClubMark[];
}

export const AWARD_LEVELS = ['school', 'district', 'regency', 'province', 'national', 'international'] as const;
export type AwardLevel = (typeof AWARD_LEVELS)[number];

export interface ClubAchievement extends Term {
  id: string;
  club_id: string;
  club_name: string;
  event: string;
  organizer: string;
  date: Day;
  level: AwardLevel;
  rank: string;
  certificate_url: string | null;
  student_ids: string[];
  /** As they were when it was recorded. */
  winners: ClubStudent[];
  /** What each winner gets on the student record. */
  points: number | null;
  revision: number;
}

export const CLUB_PREDICATES = ['excellent', 'good', 'fair', 'needs_guidance'] as const;
export type ClubPredicate = (typeof CLUB_PREDICATES)[number];

export interface ClubGrade {
  predicate: ClubPredicate;
  /** Null while the suggested sentence stands. */
  sentence: string | null;
}

/** One club's grid for one semester. */
export interface ClubResultDraft {
  id: string;
  grades: Record<string, ClubGrade>;
  revision: number;
  /** The revision that families see. */
  published_revision: number | null;
  /** The attendance in each published result, such as `12/14`, keyed by student id. */
  published_attendance: Record<string, string>;
}

export interface ClubResult extends StudentStamp {
  id: string;
  club_id: string;
  club_name: string;
  predicate: ClubPredicate;
  sentence: string;
  present: number;
  total: number;
}

/** The id of a membership, and of a request to join. */
export const clubMemberId = (clubId: string, studentId: string): string => `${clubId}_${studentId}`;

/** The id of a register, and of a grid of results. */
export const clubTermId = (clubId: string, term: Term): string => `${clubId}_${termKey(term)}`;

/** The id of a member's attendance, and of their result. */
export const clubMemberTermId = (clubId: string, term: Term, studentId: string): string =>
  `${clubTermId(clubId, term)}_${studentId}`;

export interface ClubsCollections {
  clubs: Club;
  club_members: ClubMember;
  club_rosters: ClubRoster;
  club_requests: ClubRequest;
  club_meetings: ClubMeeting;
  club_registers: ClubRegister;
  club_attendance: ClubAttendance;
  club_achievements: ClubAchievement;
  club_result_drafts: ClubResultDraft;
  club_results: ClubResult;
}
