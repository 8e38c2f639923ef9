import { blankSchool, letterheadOf } from '@rehal/domain';
import { expect, test } from 'vitest';
import { getPdfPageTexts } from '../../../test/support/files';
import type { ServerContext } from '../core/context';
import { renderPdf } from '../print';
import { reportLayout, type ReportFacts } from './reportLayout';

const date = '2027-01-11';

async function renderLastPage(testCount: number, noteCount: number) {
  const facts: ReportFacts = {
    term: { academic_year: '2026/2027', semester: 2 },
    nis: '260101',
    class_name: 'X-1',
    circle_name: null,
    teacher_names: [],
    known_pages: 23,
    gained_pages: 2,
    target_pages: null,
    juz_percents: Array<number>(30).fill(0),
    tallies: [],
    days_unheard: 0,
    tests: Array.from({ length: testCount }, () => ({
      date,
      examiner: 'Zainal',
      grade: 'A',
      score: 90,
      portion: 'Juz 30',
    })),
    materials: [],
    notes: Array.from({ length: noteCount }, () => ({ date, note: 'Lancar' })),
  };
  const letterhead = letterheadOf(blankSchool(date));
  const document = { student_name: 'Aisyah', number: '1', letterhead, facts: { ...facts, issued_on: date } };
  const layout = reportLayout(document as Parameters<typeof reportLayout>[0]);
  const pdf = await renderPdf({} as ServerContext, { ...layout, title: 'Laporan', letterhead });
  return (await getPdfPageTexts(pdf)).at(-1);
}

test.each([0, 3])('with %i notes, the signatures are never alone on the last page', async (noteCount) => {
  for (let testCount = 10; testCount <= 22; testCount++) {
    expect(await renderLastPage(testCount, noteCount), `${testCount} tests`).toMatch(/Zainal|Lancar/);
  }
});
