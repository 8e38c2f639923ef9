import { tenthsHalfUp } from '../core/rounding';
import { byName } from '../core/search';
import type { GradeCell } from './records';

/** 0 to 100, with up to two decimals after a comma or a point. Null is a refusal: test for a blank cell first. */
export function parseScore(text: string): number | null {
  const typed = text.trim().replace(',', '.');
  return /^\d{1,3}(\.\d{0,2})?$/.test(typed) && Number(typed) <= 100 ? Number(typed) : null;
}

const PARTS = 1000;
const inParts = (value: number) => Math.round(value * PARTS);

/** To one decimal, half up. An empty score is left out; null when no score has any weight. */
export function weightedAverage(items: readonly { score: number | null; weight: number }[]): number | null {
  let points = 0;
  let weights = 0;
  for (const { score, weight } of items) {
    if (score === null) continue;
    points += inParts(score) * inParts(weight);
    weights += inParts(weight);
  }
  return weights > 0 ? tenthsHalfUp(points, weights * PARTS) : null;
}

/** A student's scores by subject, oldest first, each subject with its average. */
export function subjectResults(grades: readonly GradeCell[]) {
  const scored = grades
    .filter(({ score }) => score !== null)
    .sort((a, b) => Date.parse(a.assessed_at) - Date.parse(b.assessed_at) || byName(a, b));
  return [...new Set(scored.map(({ subject }) => subject))]
    .map((name) => {
      const scores = scored.filter(({ subject }) => subject === name);
      return { id: name, name, scores, average: weightedAverage(scores) };
    })
    .sort(byName);
}
