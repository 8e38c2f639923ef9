import type { GeneratedFile } from '@rehal/domain';
import type { Row } from 'write-excel-file/node';
import { generatedFile } from './generatedFile';
import type { Table, TableRow } from './table';
import { PRINT_COLORS } from './text';

export interface Worksheet extends Table {
  name: string;
  /** Lines above the table, such as the school and the period. */
  titles?: string[];
  /** Plain rows under the table, such as a key or signature lines. */
  footer?: TableRow[];
}

const RULED = { borderStyle: 'thin', borderColor: PRINT_COLORS.rule } as const;
const STRONG = { ...RULED, fontWeight: 'bold', backgroundColor: PRINT_COLORS.shade } as const;

// Text gets the text format, so `=1+1` and `00123` stay as typed even after the cell is edited.
const typedCell = (value: TableRow[number]) =>
  typeof value === 'number'
    ? { value, type: Number, ...(Number.isInteger(value) && { format: '#,##0' }) }
    : { value: value ?? undefined, type: String, format: '@' };

/** Excel refuses sheet names that repeat, pass 31 letters or hold certain signs. */
function sheetNames(sheets: Worksheet[]): string[] {
  const names = sheets.map(
    ({ name }) =>
      name
        .replace(/[\\/?*[\]:']/g, ' ')
        .trim()
        .slice(0, 26) || 'Lembar',
  );
  const lowered = names.map((name) => name.toLowerCase());
  return names.map((name, index) => (lowered.indexOf(name.toLowerCase()) < index ? `${name} (${index + 1})` : name));
}

export async function spreadsheetFile(title: string, ...sheets: Worksheet[]): Promise<GeneratedFile> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const names = sheetNames(sheets);
  const workbook = sheets.map(({ titles = [], columns, rows, total, footer }, index) => {
    const styled = (row: TableRow, style: object): Row =>
      row.map((value, column) => ({ ...typedCell(value), align: columns[column]?.align, ...style }));
    const above: Row[] =
      titles.length > 0 ? [...titles.map((line) => styled([line], { fontWeight: 'bold', align: 'left' })), []] : [];
    return {
      sheet: names[index],
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: above.length + 1,
      data: [
        ...above,
        styled(
          columns.map((column) => column.header),
          STRONG,
        ),
        ...rows.map((row) => styled(row, RULED)),
        ...(total ? [styled(total, STRONG)] : []),
        ...(footer ? [[], ...footer.map((row) => styled(row, { align: 'left' }))] : []),
      ],
    };
  });
  return generatedFile(title, 'xlsx', await writeExcelFile(workbook).toBuffer());
}
