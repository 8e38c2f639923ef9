import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getPdfPageTexts, pdfText, workbookOf } from '../../../test/support/files';
import type { ServerContext } from '../core/context';
import { paragraph, renderPdf, shrinkForPrint, signatures, spreadsheetFile, table, type Block, type Table } from '.';

const names = ["Muḥammad Ma'ruf", 'Ṣāliḥ Muṣṭafā', 'فاطمة الزهراء', 'محمد عبد الله', '=1+1', '00123', '<b>&amp;'];
const tableOf = (cells: string[]): Table => ({
  columns: [{ header: 'Nama', width: 30 }],
  rows: cells.map((cell) => [cell]),
});
const renderBlocks = (...blocks: Block[]) => renderPdf({} as ServerContext, { title: 'Uji', letterhead: null, blocks });
const printed = async (cells: string[]) => pdfText(await renderBlocks(table(tableOf(cells))));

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

const SIGNATURES = signatures({ above: ['Kepala Madrasah'], name: 'Zainal' });

// A page holds 37 rows or 48 lines, so these counts end the content at each position near a page's bottom.
test.each([
  ['table', range(27, 40), (lines: string[]) => table(tableOf(lines))],
  ['table of two pages', range(64, 77), (lines: string[]) => table(tableOf(lines))],
  ['paragraph', range(38, 51), (lines: string[]) => paragraph(lines.join('\n'))],
])('signatures share their page with the end of a %s', async (_name, lineCounts, createBlock) => {
  for (const lineCount of lineCounts) {
    const lines = range(lineCount).map((index) => `baris${index}`);
    const pages = await getPdfPageTexts(await renderBlocks(createBlock(lines), paragraph('Keterangan'), SIGNATURES));
    expect(pages.join(' ').match(/baris\d+/g), `${lineCount} lines`).toEqual(lines);
    expect(pages.at(-1), `${lineCount} lines`).toMatch(/baris.*Keterangan.*Zainal/s);
  }
});
