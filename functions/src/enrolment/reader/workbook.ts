import { MEGABYTE, STUDENT_LIST_LIMITS } from '@rehal/domain';
import { sumBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { checkFilledRows, type Cell, type Grid } from './cells';
import { ListFault } from './faults';
import { sheetLayouts, type SheetLayout } from './sheetLayout';

// The library fills the whole rectangle up to the farthest cell.
const MOST_CELLS = 5_000_000;

function checkUnpackedSize(bytes: Uint8Array) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  if (size > STUDENT_LIST_LIMITS.unpackedMegabytes * MEGABYTE) throw new ListFault('too-large-unpacked');
}

/** The sheet as its owner sees it: `123` formatted as `00000` reads `00123`, and a merged cell spans its rows. */
function asShown(name: string, rows: Cell[][], layout: SheetLayout | undefined): Grid {
  for (const { row, column, digits } of layout?.padded ?? []) {
    const cells = rows[row] ?? [];
    const value = cells[column];
    if (typeof value === 'number' && /^\d{1,15}$/.test(String(value)))
      cells[column] = String(value).padStart(digits, '0');
  }
  const merged: Cell[][] = [];
  for (const { top, bottom, column } of layout?.merges ?? []) {
    for (let row = top + 1; row <= Math.min(bottom, rows.length); row++)
      (merged[row] ??= [])[column] = rows[top]?.[column];
  }
  return { name, rows, mergedValue: (row, column) => merged[row]?.[column] };
}

export async function workbookGrids(bytes: Uint8Array): Promise<Grid[]> {
  // Loaded on demand, so that a cold start for attendance does not pay for it.
  const { default: readExcelFile } = await import('read-excel-file/universal');
  try {
    checkUnpackedSize(bytes);
    const layouts = sheetLayouts((path) =>
      strFromU8(unzipSync(bytes, { filter: ({ name }) => name === path })[path] ?? new Uint8Array()),
    );
    checkFilledRows(sumBy(layouts, (layout) => layout.filledRows));
    if (sumBy(layouts, (layout) => layout.area) > MOST_CELLS) throw new ListFault('stray-cell');
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }, index) => asShown(sheet, data as Cell[][], layouts[index]));
  } catch (error) {
    throw error instanceof ListFault ? error : new ListFault('not-a-spreadsheet');
  }
}
