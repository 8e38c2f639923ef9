import { expect, test } from 'vitest';
import { pdfText, workbookOf } from '../../../test/support/files';
import type { ServerContext } from '../core/context';
import { renderPdf, shrinkForPrint, spreadsheetFile, table, type Table } from '.';

const names = ["Muḥammad Ma'ruf", 'Ṣāliḥ Muṣṭafā', 'فاطمة الزهراء', 'محمد عبد الله', '=1+1', '00123', '<b>&amp;'];
const tableOf = (cells: string[]): Table => ({
  columns: [{ header: 'Nama', width: 30 }],
  rows: cells.map((cell) => [cell]),
});
const printed = async (cells: string[]) =>
  pdfText(await renderPdf({} as ServerContext, { title: 'Uji', letterhead: null, blocks: [table(tableOf(cells))] }));

test('names stay text in a PDF and in a spreadsheet', async () => {
  expect(await printed(names)).toBe(['Nama', ...names].join(' '));
  const [sheet] = await workbookOf(await spreadsheetFile('Uji', { name: 'X/1', ...tableOf(names) }));
  expect(sheet?.data.flat()).toEqual(['Nama', ...names]);
});

test('a cell taller than a page loses no word, and the header repeats', async () => {
  const text = await printed([Array.from({ length: 120 }, (_, line) => `baris${line}`).join('\n')]);
  expect([text.match(/baris\d+/g)?.length, text.match(/Nama/g)?.length]).toEqual([120, 3]);
});

test('a damaged picture is left out of print', async () => {
  expect(await shrinkForPrint(Buffer.from('\x89PNG broken', 'latin1'))).toBeNull();
});
