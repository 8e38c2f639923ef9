import { createRequire } from 'node:module';

export type Pdf = PDFKit.PDFDocument;

export interface Lettering {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export const PRINT_COLORS = {
  text: '#111827',
  faint: '#5B6472',
  rule: '#9CA3AF',
  shade: '#E5F8F5',
  accent: '#0F7A3D',
  alarm: '#BA1A1A',
};

const BODY_SIZE = 10.5;
const locate = createRequire(import.meta.url).resolve;
// pdfkit's own fonts silently drop letters such as ḥ, and have no Arabic.
// Noto's Arabic draws dots as separate glyphs, which garbles copied text; Plex does not.
const FONT_FILES = {
  latin: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  latinBold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  arabic: '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  arabicBold: '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf',
};
const ARABIC_RUN =
  /(\p{Script=Arabic}[\p{Script=Arabic}\p{Mn}،ـ]*(?: +\p{Script=Arabic}[\p{Script=Arabic}\p{Mn}،ـ]*)*)/u;

// pdfkit hands features to fontkit, which also takes a table of switches.
const shaping = (features: Record<string, boolean>) => ({ features }) as unknown as PDFKit.Mixins.TextOptions;
// With features given, the whole run is shaped at once, so Arabic words keep their order.
const ARABIC_SHAPING = shaping({ rtla: true });
// Noto Sans would draw ṣ as two glyphs, and the name could no longer be searched or copied.
const WHOLE_LETTERS = shaping({ ccmp: false });

export function registerFonts(pdf: Pdf): void {
  for (const [name, file] of Object.entries(FONT_FILES)) pdf.registerFont(name, locate(file));
}

/** Calls `visit` for each stretch of one script, with that script's font chosen. */
function eachRun(
  pdf: Pdf,
  line: string,
  style: Lettering,
  visit: (run: string, options: PDFKit.Mixins.TextOptions) => void,
) {
  line.split(ARABIC_RUN).forEach((run, index) => {
    if (!run) return;
    const isArabic = index % 2 === 1;
    pdf.font(`${isArabic ? 'arabic' : 'latin'}${style.bold ? 'Bold' : ''}`).fontSize(style.size ?? BODY_SIZE);
    visit(run, isArabic ? ARABIC_SHAPING : /[\u0100-\u1eff]/.test(run) ? WHOLE_LETTERS : {});
  });
}

export function textWidth(pdf: Pdf, line: string, style: Lettering = {}): number {
  let width = 0;
  eachRun(pdf, line, style, (run, options) => (width += pdf.widthOfString(run, options)));
  return width;
}

function fill(pieces: string[], joiner: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const longer = `${lines.at(-1)}${joiner}${piece}`;
    if (lines.length > 0 && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines;
}

export function wrapText(pdf: Pdf, text: string, width: number, style: Lettering = {}): string[] {
  const fits = (line: string) => textWidth(pdf, line, style) <= width;
  return text
    .normalize()
    .split(/\r?\n/)
    .flatMap((paragraph) => {
      const words = paragraph.trim().split(/\s+/);
      if (fits(words.join(' '))) return [words.join(' ')];
      return fill(
        words.flatMap((word) => (fits(word) ? [word] : fill([...word], '', fits))),
        ' ',
        fits,
      );
    });
}

export const lineHeight = (style: Lettering = {}): number => (style.size ?? BODY_SIZE) * 1.45;

/** Draws wrapped lines from the box's top, and leaves the page's position as it was. */
export function drawLines(
  pdf: Pdf,
  lines: string[],
  box: { x: number; y: number; width: number },
  style: Lettering = {},
) {
  const { y } = pdf;
  const share = { left: 0, center: 0.5, right: 1 }[style.align ?? 'left'];
  pdf.fillColor(style.color ?? PRINT_COLORS.text);
  lines.forEach((line, index) => {
    let x = box.x + (share && share * (box.width - textWidth(pdf, line, style)));
    eachRun(pdf, line, style, (run, options) => {
      pdf.text(run, x, box.y + (index + 0.75) * lineHeight(style), {
        ...options,
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += pdf.widthOfString(run, options);
    });
  });
  pdf.y = y;
}
