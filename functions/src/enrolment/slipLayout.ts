import { dayText, type Account, type Day, type Student } from '@rehal/domain';
import { chunk } from 'es-toolkit';
import {
  contentBox,
  drawLines,
  gap,
  heading,
  lineHeight,
  makeRoom,
  paragraph,
  PRINT_COLORS,
  subheading,
  wrapText,
  type Block,
  type Lettering,
} from '../print';

export interface Slip {
  account: Account;
  /** For a student, their own record. */
  children: Student[];
  password: string;
}

interface SlipSheet {
  school: string;
  room: string;
  day: Day;
  slips: Slip[];
  elsewhere: { account: Account; carrier: Student }[];
}

const PADDING = 10;
const LABEL_WIDTH = 62;
const SMALL: Lettering = { size: 8, color: PRINT_COLORS.faint };
const CREDENTIAL: Lettering = { size: 12, bold: true };
const EMAIL_CREDENTIAL: Lettering = { size: 9, bold: true };

function linesOf(
  { account, children, password }: Slip,
  school: string,
  day: Day,
): [text: string, style: Lettering, label?: string][] {
  const whose = account.roles.includes('student')
    ? `Siswa kelas ${children[0]?.class_name}`
    : `Orang tua/wali dari ${children.map(({ name, class_name }) => `${name} (${class_name})`).join(', ')}`;
  return [
    [['Aplikasi Rehal', school].filter(Boolean).join(' · '), { size: 8, bold: true, color: PRINT_COLORS.accent }],
    [account.name, { bold: true }],
    [whose, SMALL],
    [account.login_id, account.login_id.includes('@') ? EMAIL_CREDENTIAL : CREDENTIAL, 'ID masuk'],
    [password, CREDENTIAL, 'Kata sandi'],
    [`Masuk, lalu buat kata sandi sendiri. Rahasiakan slip ini. Dicetak ${dayText(day)}.`, SMALL],
  ];
}

/** Two slips side by side, with lines to cut along. */
const slipPair =
  (pair: Slip[], school: string, day: Day): Block =>
  (pdf) => {
    const content = contentBox(pdf);
    const width = content.width / 2;
    const laidOut = pair.map((slip) => {
      let height = PADDING;
      const parts = linesOf(slip, school, day).map(([text, style, label]) => {
        const indent = label ? LABEL_WIDTH : 0;
        const part = {
          lines: wrapText(pdf, text, width - 2 * PADDING - indent, style),
          style,
          label,
          indent,
          top: height,
        };
        height += part.lines.length * lineHeight(style) + 2;
        return part;
      });
      return { parts, height: height + PADDING };
    });
    const height = Math.max(...laidOut.map((slip) => slip.height));
    makeRoom(pdf, height);
    laidOut.forEach(({ parts }, index) => {
      const left = content.x + index * width;
      pdf.lineWidth(0.5).dash(4, { space: 3 }).rect(left, pdf.y, width, height).stroke(PRINT_COLORS.rule).undash();
      for (const { lines, style, label, indent, top } of parts) {
        const baselineOffset = 0.75 * (lineHeight(style) - lineHeight(SMALL));
        if (label) drawLines(pdf, [label], { x: left + PADDING, y: pdf.y + top + baselineOffset, width }, SMALL);
        drawLines(pdf, lines, { x: left + PADDING + indent, y: pdf.y + top, width }, style);
      }
    });
    pdf.y += height;
  };

export function slipBlocks({ school, room, day, slips, elsewhere }: SlipSheet): Block[] {
  const notes = elsewhere.map(({ account, carrier }) =>
    paragraph(`${account.name}: bersama ${carrier.name}, kelas ${carrier.class_name}`, {}, 0),
  );
  return [
    heading(`Slip masuk kelas ${room}`, 'Gunting, lalu berikan hanya kepada pemiliknya.'),
    ...chunk(slips, 2).map((pair) => slipPair(pair, school, day)),
    ...(notes.length > 0 ? [gap(16), subheading('Slip orang tua yang dicetak di kelas lain'), ...notes] : []),
  ];
}
