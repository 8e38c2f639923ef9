import {
  dayText,
  fullDayText,
  monthText,
  numberText,
  rupiahText,
  schoolDate,
  schoolTime,
  shortDayText,
  termText,
  timeText,
  weekdayText,
  type Day,
  type Instant,
  type Language,
  type Month,
  type ProblemData,
  type Term,
  type TimeOfDay,
  type Zone,
} from '@rehal/domain';
import type { TFunction } from 'i18next';
import { useContext, useMemo, useSyncExternalStore } from 'react';
import { SchoolContext } from '../context/school';
import { explain, i18n, type Topic } from '../locales';

function createFormatters(language: Language, zone: Zone) {
  const clock = (at: Instant) => timeText(schoolTime(new Date(at), zone), language);
  return {
    day: (day: Day) => dayText(day, language),
    shortDay: (day: Day) => shortDayText(day, language),
    fullDay: (day: Day) => fullDayText(day, language),
    month: (month: Month) => monthText(month, language),
    weekday: (weekday: number) => weekdayText(weekday, language),
    time: (time: TimeOfDay) => timeText(time, language),
    hours: ({ start, end }: { start: TimeOfDay; end: TimeOfDay }) =>
      `${timeText(start, language)}–${timeText(end, language)}`,
    /** An instant's time on the school's clock. */
    clock,
    /** An instant's date and time on the school's clock. */
    instant: (at: Instant) => `${dayText(schoolDate(new Date(at), zone), language)}, ${clock(at)}`,
    number: (value: number, decimals?: number) => numberText(value, language, decimals),
    percent: (value: number) => `${numberText(value, language, 1)}%`,
    rupiah: rupiahText,
    term: (term: Term) => termText(term, language),
    problem: (problem: ProblemData) => explain(problem),
  };
}

function subscribeToLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const getLanguage = () => i18n.language as Language;

/** Per topic. Interpolated names and dates would otherwise grow the cache for as long as the app runs. */
const MAX_CACHED_TEXTS = 1000;

/** i18next resolves a key anew on every call, which is a tenth of a list's render time. Results are cached. */
function createTranslator(language: Language, topic: Topic) {
  const translate = i18n.getFixedT(language, [topic, 'common']) as (key: string, options?: object) => string;
  const textByKey = new Map<string, string>();
  return (key: string, options?: object) => {
    const cacheKey = options ? key + JSON.stringify(options) : key;
    const cachedText = textByKey.get(cacheKey);
    if (cachedText !== undefined) return cachedText;
    if (textByKey.size >= MAX_CACHED_TEXTS) textByKey.clear();
    const text = translate(key, options);
    textByKey.set(cacheKey, text);
    return text;
  };
}

const translators: Record<string, ReturnType<typeof createTranslator>> = {};

/** A topic's strings, the shared ones as `common:…`, and dates and numbers in the user's language. */
export function useWords<Name extends Topic>(topic: Name) {
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  // Sign-in has no school yet, and shows no times.
  const zone = useContext(SchoolContext)?.zone ?? 'WIB';
  return useMemo(() => {
    const t = (translators[`${language}/${topic}`] ??= createTranslator(language, topic));
    return { t: t as TFunction<readonly [Name, 'common']>, language, show: createFormatters(language, zone) };
  }, [language, topic, zone]);
}
