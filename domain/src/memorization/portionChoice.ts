import { Problem } from '../core/problem';
import { ayahProblem, ayahsInSurah, juzStretch, MUSHAF, pageStretch } from './mushaf';
import { portionBetween } from './portions';
import type { AyahPlace, JuzDivision, Stretch } from './records';

export const PORTION_UNITS = ['ayah', 'page', 'surah', 'juz'] as const;

type End = 'from' | 'to';

/** A range as a teacher picks it. `number` is typed: an ayah of that surah, a page, a juz or an item. */
export interface PortionChoice extends Record<End, { surah: number; number: string }> {
  unit: (typeof PORTION_UNITS)[number] | 'item';
}

function numberAt(choice: PortionChoice, end: End): number {
  const typed = choice[end].number.trim();
  if (!/^\d+$/.test(typed)) throw new Problem(typed ? 'invalid' : 'required', {}, end);
  return Number(typed);
}

function ayahAt(choice: PortionChoice, end: End): AyahPlace {
  const place: AyahPlace = [choice[end].surah, numberAt(choice, end)];
  const problem = ayahProblem(place);
  if (problem) throw new Problem(problem.reason, problem.facts, end);
  return place;
}

/** Juz 30 to 29 holds the same ayahs as juz 29 to 30. */
function wholeUnits(choice: PortionChoice, max: number, stretchOf: (number: number) => Stretch): Stretch[] {
  const numbers = (['from', 'to'] as const).map((end) => {
    const number = numberAt(choice, end);
    if (number < 1) throw new Problem('too-small', { min: 1 }, end);
    if (number > max) throw new Problem('too-big', { max }, end);
    return number;
  });
  return [{ from: stretchOf(Math.min(...numbers)).from, to: stretchOf(Math.max(...numbers)).to }];
}

/** A refusal names the end at fault as its field. */
export function portionOfChoice(choice: PortionChoice, division: JuzDivision, itemCount = 0): Stretch[] {
  const { unit, from, to } = choice;
  if (unit === 'ayah') return portionBetween(ayahAt(choice, 'from'), ayahAt(choice, 'to'));
  if (unit === 'surah') return portionBetween([from.surah, 1], [to.surah, ayahsInSurah(to.surah)]);
  if (unit === 'page') return wholeUnits(choice, MUSHAF.pages, pageStretch);
  if (unit === 'juz') return wholeUnits(choice, MUSHAF.juz, (juz) => juzStretch(juz, division));
  return wholeUnits(choice, itemCount, (item) => ({ from: item, to: item }));
}
