import { buffer } from 'node:stream/consumers';
import type { GeneratedFile, Letterhead } from '@rehal/domain';
import type { ServerContext } from '../core/context';
import { contentBox, type Block } from './blocks';
import { generatedFile } from './generatedFile';
import { drawBlocks, type PageBreak } from './pagination';
import { shrinkForPrint } from './pictures';
import {
  drawLines,
  lineHeight,
  PRINT_COLORS,
  registerFonts,
  textWidth,
  wrapText,
  type Lettering,
  type Pdf,
} from './text';

export interface PdfPlan {
  /** Names the file, and is the footer of a multi-page document. A `heading` block puts a title on the page. */
  title: string;
  blocks: Block[];
  /** Today's by default; null for none. */
  letterhead?: Letterhead | null;
  landscape?: boolean;
  /** A word in red across every page. */
  stamp?: string;
}

const LOGO_SIDE = 58;
const PAGE_NUMBER_WIDTH = 100;

function drawLetterhead(pdf: Pdf, school: Letterhead, logo: Uint8Array | null) {
  const { x, width } = contentBox(pdf);
  const top = pdf.y;
  const inset = logo ? LOGO_SIDE + 10 : 0;
  const joined = (separator: string, ...parts: string[]) => parts.filter(Boolean).join(separator);
  const small = { size: 9, color: PRINT_COLORS.faint };
  const contact = [joined(', ', school.address, school.city), school.phone && `Telp. ${school.phone}`];
  const isContactOneLine = textWidth(pdf, joined(' · ', ...contact), small) <= width - 2 * inset;
  const rows: [string, Lettering][] = [
    [school.foundation.toUpperCase(), { size: 10 }],
    [school.name.toUpperCase(), { size: 15, bold: true, color: PRINT_COLORS.accent }],
    [joined(' · ', school.nsm && `NSM ${school.nsm}`, school.npsn && `NPSN ${school.npsn}`), small],
    [joined(isContactOneLine ? ' · ' : '\n', ...contact), small],
  ];
  if (logo) pdf.image(Buffer.from(logo), x, top, { fit: [LOGO_SIDE, LOGO_SIDE] });

  let y = top;
  for (const [text, style] of rows.filter(([text]) => text)) {
    const lines = wrapText(pdf, text, width - 2 * inset, style);
    drawLines(pdf, lines, { x: x + inset, y, width: width - 2 * inset }, { ...style, align: 'center' });
    y += lines.length * lineHeight(style);
  }
  y = Math.max(y, logo ? top + LOGO_SIDE : top) + 6;
  pdf
    .lineWidth(1.6)
    .moveTo(x, y)
    .lineTo(x + width, y)
    .stroke(PRINT_COLORS.text);
  pdf
    .lineWidth(0.5)
    .moveTo(x, y + 3)
    .lineTo(x + width, y + 3)
    .stroke(PRINT_COLORS.text);
  pdf.y = y + 16;
}

function finishPages(pdf: Pdf, { title, stamp }: PdfPlan) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    const { width, height } = pdf.page;
    if (count > 1) {
      const style = { size: 8, color: PRINT_COLORS.faint };
      const footer = { ...contentBox(pdf), y: height - 30 };
      drawLines(pdf, wrapText(pdf, title, footer.width - PAGE_NUMBER_WIDTH, style).slice(0, 1), footer, style);
      drawLines(pdf, [`Halaman ${index + 1} dari ${count}`], footer, { ...style, align: 'right' });
    }
    if (stamp) {
      const middle = height * 0.36;
      pdf
        .save()
        .rotate(-24, { origin: [width / 2, middle] })
        .opacity(0.3);
      drawLines(
        pdf,
        [stamp],
        { x: 0, y: middle - 50, width },
        { size: 68, bold: true, color: PRINT_COLORS.alarm, align: 'center' },
      );
      pdf.restore();
    }
  }
}

export async function renderPdf({ blobs, school }: ServerContext, plan: PdfPlan): Promise<Buffer> {
  const { title, blocks, letterhead = school, landscape } = plan;
  // Loaded on demand, so that a cold start for attendance does not pay for it.
  const { default: PdfDocument } = await import('pdfkit');
  const logo = letterhead?.logo_url ? await shrinkForPrint(await blobs.get(letterhead.logo_url)) : null;

  function layOutDocument(forcedBreak?: PageBreak) {
    const pdf = new PdfDocument({
      size: 'A4',
      layout: landscape ? 'landscape' : 'portrait',
      margin: landscape ? 36 : 48,
      bufferPages: true,
      lang: 'id',
      info: { Title: title, Creator: 'Rehal' },
    });
    registerFonts(pdf);
    if (letterhead) drawLetterhead(pdf, letterhead, logo);
    return { pdf, neededBreak: drawBlocks(pdf, blocks, forcedBreak) };
  }

  const firstPass = layOutDocument();
  const { pdf } = firstPass.neededBreak ? layOutDocument(firstPass.neededBreak) : firstPass;
  finishPages(pdf, plan);
  pdf.end();
  return buffer(pdf);
}

/** A report as a command's result. */
export const pdfFile = async (context: ServerContext, plan: PdfPlan): Promise<GeneratedFile> =>
  generatedFile(plan.title, 'pdf', await renderPdf(context, plan));
