import { dayText, type LetterContent } from '@rehal/domain';
import type { LayoutOf } from '../core/topic';
import { facts, gap, heading, paragraph, signatures, type Block } from '../print';

const LABEL_WIDTH = 160;

/** Neighbouring labelled lines become one aligned block. */
function bodyOf({ lines }: LetterContent): Block[] {
  const parts: (string | [label: string, value: string][])[] = [];
  for (const { label, text } of lines) {
    const last = parts.at(-1);
    if (label === null) parts.push(text);
    else if (Array.isArray(last)) last.push([label, text]);
    else parts.push([[label, text]]);
  }
  return parts.map((part) => (Array.isArray(part) ? facts(part, LABEL_WIDTH) : paragraph(part)));
}

export const letterLayout: LayoutOf<LetterContent> = ({ title, number, letterhead, facts: content }) => ({
  blocks: [
    gap(8),
    heading(title.toUpperCase(), `Nomor: ${number}`),
    gap(8),
    ...bodyOf(content),
    gap(20),
    signatures({
      above: [`${letterhead.city}, ${dayText(content.issued_on)}`, 'Kepala Madrasah,'],
      name: letterhead.head_name,
      below: letterhead.head_number && `NIP ${letterhead.head_number}`,
    }),
  ],
});
