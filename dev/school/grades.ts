import {
  courseKey,
  courseworkEntryId,
  plusDays,
  schoolInstant,
  termOf,
  termSpan,
  usualTermOn,
  type CommandInput,
  type Course,
  type Coursework,
  type Day,
  type GradeCell,
  type Term,
  type WeightedAssessment,
} from '@rehal/domain';
import { pick, uniqBy } from 'es-toolkit';
import { classId } from './cast';
import type { School } from './connect';
import type { History } from './history';
import { writeRecords } from './people';
import type { SchoolPlan } from './plan';

/** In the large school, only this many classes have grades and submissions. */
const CLASSES_WITH_SCORES = 3;

const ASSESSMENTS = [
  { name: 'Tugas Harian', weight: 1 },
  { name: 'Ulangan Harian 1', weight: 2 },
  { name: 'Sumatif Tengah Semester', weight: 3 },
  { name: 'Praktik', weight: 2 },
  { name: 'Ulangan Harian 2', weight: 2 },
  { name: 'Sumatif Akhir Semester', weight: 4 },
];

/** For Fikih in X-1, which the cast's teacher teaches. */
export const assessmentInput = (
  school: Pick<School, 'today'>,
  changes: Partial<CommandInput<'defineAssessment'>> = {},
): CommandInput<'defineAssessment'> => ({
  id: 'quiz',
  revision: 0,
  class_id: classId(1),
  subject: 'Fikih',
  ...termOf(usualTermOn(school.today())),
  name: 'Ulangan Harian 1',
  weight: 2,
  ...changes,
});

export const coursesOf = (plan: SchoolPlan) => uniqBy(plan.lessons, courseKey);

export function studentsWithScores(plan: SchoolPlan, { class_id }: Course) {
  const isSeeded = plan.classes.slice(0, CLASSES_WITH_SCORES).some(({ id }) => id === class_id);
  return isSeeded ? plan.students.filter((student) => student.class_id === class_id) : [];
}

export const inventScore = (seat: number, work: number): number =>
  96 - ((seat * 5) % 14) - ((work * 7 + seat * 3) % 17);

export const inventCoursework = (id: string, course: Course, term: Term, day: Day): Coursework => ({
  id,
  ...pick(course, ['class_id', 'class_name', 'subject']),
  ...termOf(term),
  set_on: day,
  created_at: schoolInstant(day, '00:00', 'WIB').toISOString(),
  revision: 1,
});

export const gradesHistory: History = async (school, plan, { large }) => {
  const { settings } = plan;
  const terms = settings.terms.filter((term) => term.academic_year === settings.academic_year);
  const assessments = terms.flatMap((term) => {
    const { to } = termSpan(settings, term);
    const held = ASSESSMENTS.slice(0, large ? undefined : to ? 3 : 2);
    return coursesOf(plan).flatMap((course) =>
      held.map((assessment, index): WeightedAssessment => {
        const day = plusDays(to ?? school.today(), -7 * (held.length - index) + 5);
        return {
          ...inventCoursework(
            `test-${course.id}-${term.semester}-${index}`,
            course,
            term,
            day < term.from ? term.from : day,
          ),
          ...assessment,
          scored_count: studentsWithScores(plan, course).length,
        };
      }),
    );
  });
  const grades = assessments.flatMap((assessment, index) =>
    studentsWithScores(plan, assessment).map((student, seat): GradeCell => ({
      ...pick(assessment, ['class_id', 'academic_year', 'semester', 'subject', 'name', 'weight']),
      id: courseworkEntryId(assessment.id, student.id),
      assessment_id: assessment.id,
      assessed_at: assessment.created_at,
      student_id: student.id,
      score: inventScore(seat, index),
      revision: 1,
    })),
  );
  await Promise.all([writeRecords(school, 'assessments', assessments), writeRecords(school, 'grades', grades)]);
};
