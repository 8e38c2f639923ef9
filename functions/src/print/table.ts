import { sumBy } from 'es-toolkit';
import { contentBox, makeRoom, type Block } from './blocks';
import { drawLines, lineHeight, PRINT_COLORS, wrapText, type Lettering } from './text';

export interface TableColumn {
  header: string;
  /** In letters for a spreadsheet. A PDF shares its width out in the same proportions. */
  width: number;
  align?: Lettering['align'];
}

export type TableRow = (string | number | null)[];

/** The same table can go into a PDF and a spreadsheet. */
export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
  /** A last row in bold. */
  total?: TableRow;
}

const numbers = new Intl.NumberFormat('id');
const cellText = (cell: TableRow[number] | undefined) =>
  typeof cell === 'number' ? numbers.format(cell) : (cell ?? '');
// A row up to this tall moves to the next page whole; a taller one is split.
const LINES_KEPT_TOGETHER = 8;

/** Cells wrap, and the header repeats on every page. */
export const table =
  ({ columns, rows, total }: Table, size = 9.5): Block =>
  (pdf) => {
    const content = contentBox(pdf);
    const scale = content.width / sumBy(columns, (column) => column.width);
    const pad = size * 0.3;
    const step = lineHeight({ size });

    function drawRow(row: TableRow, kind: 'header' | 'body' | 'total') {
      const bold = kind !== 'body';
      const cells = columns.map(({ width, align }, index) => ({
        width: width * scale,
        style: { size, bold, align },
        lines: wrapText(pdf, cellText(row[index]), width * scale - 2 * pad, { size, bold }),
      }));
      for (let left = Math.max(...cells.map((cell) => cell.lines.length)); left > 0;) {
        if (makeRoom(pdf, Math.min(left, LINES_KEPT_TOGETHER) * step + 2 * pad) && kind !== 'header') drawHeader();
        const room = pdf.page.height - pdf.page.margins.bottom - pdf.y - 2 * pad;
        const count = Math.min(left, Math.max(1, Math.floor(room / step)));
        const height = count * step + 2 * pad;
        let { x } = content;
        for (const { width, style, lines } of cells) {
          pdf.lineWidth(0.5).rect(x, pdf.y, width, height);
          if (bold) pdf.fillAndStroke(PRINT_COLORS.shade, PRINT_COLORS.rule);
          else pdf.stroke(PRINT_COLORS.rule);
          drawLines(pdf, lines.splice(0, count), { x: x + pad, y: pdf.y + pad, width: width - 2 * pad }, style);
          x += width;
        }
        pdf.y += height;
        left -= count;
      }
    }
    const drawHeader = () =>
      drawRow(
        columns.map((column) => column.header),
        'header',
      );

    makeRoom(pdf, 4 * step);
    drawHeader();
    for (const row of rows) drawRow(row, 'body');
    if (total) drawRow(total, 'total');
    pdf.y += 12;
  };
