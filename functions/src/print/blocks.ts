import { chunk } from 'es-toolkit';
import { drawLines, lineHeight, PRINT_COLORS, textWidth, wrapText, type Lettering, type Pdf } from './text';

/** Draws at the page's current position and moves it down. */
export interface Block {
  (pdf: Pdf): void;
  /** True if the block must share its page with some of the content before it. */
  keepsWithPrevious?: boolean;
}

export const contentBox = ({ page }: Pdf) => ({
  x: page.margins.left,
  width: page.width - page.margins.left - page.margins.right,
});

/** Starts a new page unless `height` still fits. True when it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= pdf.page.height - pdf.page.margins.bottom) return false;
  pdf.addPage();
  return true;
}

export const keepRoom =
  (height: number): Block =>
  (pdf) =>
    makeRoom(pdf, height);

export const startPage: Block = (pdf) => pdf.addPage();

export const gap =
  (points: number): Block =>
  (pdf) => {
    pdf.y += points;
  };

export const paragraph =
  (text: string, style: Lettering = {}, spaceAfter = 8): Block =>
  (pdf) => {
    const box = contentBox(pdf);
    for (const line of wrapText(pdf, text, box.width, style)) {
      makeRoom(pdf, lineHeight(style));
      drawLines(pdf, [line], { ...box, y: pdf.y }, style);
      pdf.y += lineHeight(style);
    }
    pdf.y += spaceAfter;
  };

/** A document's centred title, with its number or period beneath. */
export const heading =
  (title: string, ...beneath: string[]): Block =>
  (pdf) => {
    paragraph(title, { size: 14, bold: true, align: 'center' }, 0)(pdf);
    for (const line of beneath) paragraph(line, { align: 'center' }, 0)(pdf);
    pdf.y += 12;
  };

export const subheading =
  (title: string): Block =>
  (pdf) => {
    makeRoom(pdf, 70);
    paragraph(title, { size: 11.5, bold: true }, 4)(pdf);
  };

/** Lines of `label : value`. */
export const facts =
  (rows: [label: string, value: string][], labelWidth = 130): Block =>
  (pdf) => {
    const { x, width } = contentBox(pdf);
    const valueBox = { x: x + labelWidth + 10, width: width - labelWidth - 10 };
    for (const [label, value] of rows) {
      const lines = wrapText(pdf, value, valueBox.width);
      makeRoom(pdf, lines.length * lineHeight());
      drawLines(pdf, [label], { x, y: pdf.y, width: labelWidth });
      drawLines(pdf, [':'], { x: x + labelWidth, y: pdf.y, width: 10 });
      drawLines(pdf, lines, { ...valueBox, y: pdf.y });
      pdf.y += lines.length * lineHeight() + 1;
    }
    pdf.y += 8;
  };

export interface Signer {
  /** Such as the place and date, then the office held. */
  above: string[];
  /** Empty leaves a dotted line to write on. */
  name: string;
  below?: string;
}

const drawSignatures =
  (signers: Signer[]): Block =>
  (pdf) => {
    const content = contentBox(pdf);
    const columns = Math.max(2, signers.length);
    const width = content.width / columns;
    // Keeps a date on one line after a long city name.
    const breakAtCommas = (line: string) => (textWidth(pdf, line) > width ? line.replaceAll(', ', ',\n') : line);
    const wrappedSigners = signers.map(({ above, name, below = '' }) => ({
      above: above.flatMap((line) => wrapText(pdf, breakAtCommas(line), width)),
      nameLines: wrapText(pdf, name || '.'.repeat(44), width, { bold: true }),
      below,
    }));
    const linesAbove = Math.max(...wrappedSigners.map(({ above }) => above.length));
    const nameLineCount = Math.max(...wrappedSigners.map(({ nameLines }) => nameLines.length));
    const nameOffset = linesAbove * lineHeight() + 48;
    const height = nameOffset + (nameLineCount + 1) * lineHeight();
    makeRoom(pdf, height);
    wrappedSigners.forEach(({ above, nameLines, below }, index) => {
      const x = content.x + (columns - signers.length + index) * width;
      const centred = (lines: string[], offset: number, style: Lettering = {}) =>
        drawLines(pdf, lines, { x, width, y: pdf.y + offset }, { ...style, align: 'center' });
      centred(above, (linesAbove - above.length) * lineHeight());
      centred(nameLines, nameOffset, { bold: true });
      centred([below], nameOffset + nameLines.length * lineHeight(), { color: PRINT_COLORS.faint });
    });
    pdf.y += height;
  };

/** Side by side, with room to sign, and never alone on a page. A single signer stands at the right. */
export const signatures = (...signers: Signer[]): Block =>
  Object.assign(drawSignatures(signers), { keepsWithPrevious: true });

/** JPEG or PNG pictures in rows. */
export const pictures =
  (images: Uint8Array[], perRow = 3): Block =>
  (pdf) => {
    const { x, width } = contentBox(pdf);
    const cell = (width - 8 * (perRow - 1)) / perRow;
    const height = cell * 0.75;
    for (const row of chunk(images, perRow)) {
      makeRoom(pdf, height);
      const { y } = pdf;
      row.forEach((image, index) =>
        pdf.image(Buffer.from(image), x + index * (cell + 8), y, {
          fit: [cell, height],
          align: 'center',
          valign: 'center',
        }),
      );
      pdf.y = y + height + 8;
    }
  };
