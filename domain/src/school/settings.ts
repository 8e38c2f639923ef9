import type { Day } from '../core/days';
import type { Letterhead, SchoolSettings } from './records';
import { usualTermOn } from './terms';

/** The id of the one document in `school`. */
export const SCHOOL_ID = 'main';

/** A school before staff have filled in its settings. */
export function blankSchool(today: Day): SchoolSettings {
  const term = usualTermOn(today);
  return {
    id: SCHOOL_ID,
    name: '',
    foundation: '',
    address: '',
    city: '',
    phone: '',
    nsm: '',
    npsn: '',
    logo_url: null,
    head_name: '',
    head_number: '',
    bank_accounts: [],
    zone: 'WIB',
    school_days: [1, 2, 3, 4, 5, 6],
    subjects: [],
    academic_year: term.academic_year,
    semester: term.semester,
    terms: [term],
    juz_division: 'madinah',
  };
}

export function letterheadOf(school: Letterhead): Letterhead {
  const { name, foundation, address, city, phone, nsm, npsn, logo_url, head_name, head_number } = school;
  return { name, foundation, address, city, phone, nsm, npsn, logo_url, head_name, head_number };
}
