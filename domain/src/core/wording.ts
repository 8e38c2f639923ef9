import { weekdayOf, type Day, type Month, type TimeOfDay } from './days';

export const APP_LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof APP_LANGUAGES)[number];

// Not Intl: a madrasah says "Ahad" where it says "Minggu".
const WEEKDAY_WORDS: Record<Language, string[]> = {
  id: 'Senin Selasa Rabu Kamis Jumat Sabtu Ahad'.split(' '),
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
};
const MONTH_WORDS: Record<Language, string[]> = {
  id: 'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

const monthWord = (month: Month, language: Language) => MONTH_WORDS[language][Number(month.slice(5, 7)) - 1] ?? '';

export const weekdayText = (weekday: number, language: Language = 'id'): string =>
  WEEKDAY_WORDS[language][weekday - 1] ?? '';

/** `Januari 2027` */
export const monthText = (month: Month, language: Language = 'id'): string =>
  `${monthWord(month, language)} ${month.slice(0, 4)}`;

/** `11 Januari 2027` */
export const dayText = (day: Day, language: Language = 'id'): string =>
  `${Number(day.slice(8))} ${monthText(day, language)}`;

/** `11 Jan` */
export const shortDayText = (day: Day, language: Language = 'id'): string =>
  `${Number(day.slice(8))} ${monthWord(day, language).slice(0, 3)}`;

/** `Senin, 11 Januari 2027` */
export const fullDayText = (day: Day, language: Language = 'id'): string =>
  `${weekdayText(weekdayOf(day), language)}, ${dayText(day, language)}`;

/** `07.30` in Indonesian, `07:30` in English. */
export const timeText = (time: TimeOfDay, language: Language = 'id'): string =>
  language === 'id' ? time.replace(':', '.') : time;

/** `87,5` in Indonesian, `87.5` in English. */
export function numberText(value: number, language: Language = 'id', decimals?: number): string {
  const text = decimals === undefined ? String(value) : value.toFixed(decimals);
  return language === 'id' ? text.replace('.', ',') : text;
}

/** `Rp1.250.000` */
export const rupiahText = (amount: number): string => `Rp${String(amount).replace(/\B(?=(\d{3})+$)/g, '.')}`;
