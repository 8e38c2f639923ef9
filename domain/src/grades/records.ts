import type { Day, Instant } from '../core/days';
import type { StudentStamp, Term } from '../school/records';

/** One subject in one class. */
export interface Course {
  class_id: string;
  class_name: string;
  subject: string;
}

/** What a teacher sets for a class: an assessment or an assignment. */
export interface Coursework extends Course, Term {
  id: string;
  /** The day it was made, or its semester's last day if it was made later. */
  set_on: Day;
  created_at: Instant;
  revision: number;
}

export interface WeightedAssessment extends Coursework {
  name: string;
  weight: number;
  scored_count: number;
}

/** It repeats its assessment's facts, so a student's semester is one query whichever classes they were in. */
export interface GradeCell extends StudentStamp, Pick<WeightedAssessment, 'subject' | 'name' | 'weight'> {
  id: string;
  assessment_id: string;
  assessed_at: Instant;
  /** Null once cleared. The record stays, so that a late retry cannot bring the score back. */
  score: number | null;
  revision: number;
}

export interface GradesCollections {
  assessments: WeightedAssessment;
  grades: GradeCell;
}
