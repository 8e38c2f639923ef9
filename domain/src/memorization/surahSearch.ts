import { searchWords } from '../core/search';
import { surahNames } from './surahNames';

const OTHER_NAMES: Record<number, string[]> = {
  3: ['Al-Imran'],
  9: ["Bara'ah"],
  17: ['Bani Israil'],
  18: ['Al-Kahfi'],
  40: ["Al-Mu'min"],
  41: ['Ha Mim Sajdah'],
  67: ['Tabarak'],
  76: ['Ad-Dahr'],
  78: ['Amma'],
  83: ['At-Tatfif'],
  94: ['Al-Insyirah', 'Alam Nasyrah'],
  99: ['Az-Zilzal'],
  111: ['Al-Masad', 'Tabbat'],
};

const SAME_SOUND: Record<string, string> = { ee: 'i', oo: 'u', dz: 'z', o: 'a', e: 'i', y: 'i', w: 'u', q: 'k' };

/** One spelling for the many ways in which an Arabic sound is written in Latin letters. */
const bySound = (words: string[]) =>
  words
    .join('')
    .replace(/sy|ts/g, 's')
    .replace(/([stdzgk])h/g, '$1')
    .replace(/ee|oo|dz|[oeywq]/g, (letters) => SAME_SOUND[letters] ?? letters)
    .replace(/(.)\1+/g, '$1')
    .replace(/(.)h$/, '$1');

/** With its article as written, without one, and with a plain "al". */
function soundsOf(name: string): string[] {
  const words = searchWords(name);
  const bare = words.length > 1 && /^a([lnrstdz]|s[yh]|[dt]h|dz)$/.test(words[0] ?? '') ? words.slice(1) : words;
  return [bySound(words), bySound(bare), bySound(['al', ...bare])];
}

// English writes "th" and "dh" where Indonesian writes "s" and "z".
const consonantsOf = (sound: string) => sound.replace(/[aiu]/g, '').replace(/t/g, 's').replace(/d/g, 'z');

const CLOSEST_FIRST: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => name.startsWith(typed),
  (name, typed) => name.includes(typed),
  (name, typed) => consonantsOf(typed).length > 1 && consonantsOf(name) === consonantsOf(typed),
];

let spoken: { surah: number; sounds: string[] }[] | undefined;

/** Surah numbers for a name in any usual spelling, or for a number. The best match is first. */
export function findSurahs(text: string): number[] {
  const typed = text.trim().replace(/^(sura[th]|q\.?s)\b[.\s]*/i, '');
  spoken ??= surahNames().map((name, index) => ({
    surah: index + 1,
    sounds: [name, ...(OTHER_NAMES[index + 1] ?? [])].flatMap(soundsOf),
  }));
  if (/^\d*$/.test(typed))
    return spoken.map(({ surah }) => surah).filter((surah) => String(surah).startsWith(typed.replace(/^0+/, '')));

  const wanted = soundsOf(typed).slice(0, 2);
  return spoken
    .map(({ surah, sounds }) => {
      const rank = CLOSEST_FIRST.findIndex((fits) => sounds.some((sound) => wanted.some((each) => fits(sound, each))));
      return { surah, rank };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.surah - b.surah)
    .map(({ surah }) => surah);
}
