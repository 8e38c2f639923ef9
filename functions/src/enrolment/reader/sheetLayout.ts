/** What read-excel-file does not report of a sheet. Indexes count from 0. */
export interface SheetLayout {
  filledRows: number;
  /** Rows times columns, up to the farthest filled cell. */
  area: number;
  merges: { top: number; bottom: number; column: number }[];
  /** Number cells whose format adds leading zeros. */
  padded: { row: number; column: number; digits: number }[];
}

const FILLED_CELL = /<(?:\w+:)?c (?=[^<>]*\br="([A-Z]+)(\d+)")(?=(?:[^<>]*\bs="(\d+)")?)[^<>]*(?<!\/)>(?!<\/)/g;
const MERGE = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
const attribute = (tag: string | undefined, name: string) => new RegExp(`\\b${name}="([^"]*)"`).exec(tag ?? '')?.[1];

function columnIndex(letters: string): number {
  let number = 0;
  for (let index = 0; index < letters.length; index++) number = number * 26 + letters.charCodeAt(index) - 64;
  return number - 1;
}

/** For each cell style, how many digits it pads a number to. */
function paddingOfStyles(styles: string): number[] {
  const formats = new Map(
    tagsIn(styles, 'numFmt').map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  return tagsIn(styles.split('cellXfs')[1] ?? '', 'xf').map(
    (style) => /^00+$/.exec(formats.get(attribute(style, 'numFmtId')) ?? '')?.[0].length ?? 0,
  );
}

function layoutOf(sheet: string, padding: number[]): SheetLayout {
  const padded: SheetLayout['padded'] = [];
  let [filledRows, height, width] = [0, 0, 0];
  for (const [, letters = '', number, style] of sheet.matchAll(FILLED_CELL)) {
    const [row, column, digits] = [Number(number) - 1, columnIndex(letters), padding[Number(style ?? 0)]];
    if (row >= height) [filledRows, height] = [filledRows + 1, row + 1];
    width = Math.max(width, column + 1);
    if (digits) padded.push({ row, column, digits });
  }
  const merges = Array.from(sheet.matchAll(MERGE), ([, letters = '', top, bottom]) => ({
    top: Number(top) - 1,
    bottom: Number(bottom) - 1,
    column: columnIndex(letters),
  }));
  return { filledRows, area: height * width, merges, padded };
}

/** In the workbook's order. `part` gives the text of a file inside it. */
export function sheetLayouts(part: (path: string) => string): SheetLayout[] {
  const padding = paddingOfStyles(part('xl/styles.xml'));
  const links = tagsIn(part('xl/_rels/workbook.xml.rels'), 'Relationship');
  return tagsIn(part('xl/workbook.xml'), 'sheet')
    .map((sheet) => links.find((link) => attribute(link, 'Id') === attribute(sheet, 'id')))
    .filter((link) => attribute(link, 'Type')?.endsWith('/worksheet'))
    .map((link) => layoutOf(part(`xl/${attribute(link, 'Target')?.replace(/^\/xl\//, '')}`), padding));
}
