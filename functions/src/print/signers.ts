import { dayText, type Day, type Letterhead } from '@rehal/domain';
import type { Signer } from './blocks';

export const placeAndDate = ({ city }: Letterhead, day: Day): string => [city, dayText(day)].filter(Boolean).join(', ');

export const headSigner = ({ head_name, head_number }: Letterhead, firstLine = 'Mengetahui,'): Signer => ({
  above: [firstLine, 'Kepala Madrasah'],
  name: head_name,
  below: head_number && `NIP ${head_number}`,
});

/** The usual pair under a report: the head at the left, its author at the right. */
export const headAndAuthor = (
  { school, today }: { school: Letterhead; today: Day },
  office: string,
  name: string,
): [Signer, Signer] => [headSigner(school), { above: [placeAndDate(school, today), office], name }];
