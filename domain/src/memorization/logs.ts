import type { Day } from '../core/days';
import { ayahPlace, stretchOfRange } from './mushaf';
import { itemsText, pagesTouchedBy, portionText, portionTitle, splitPath } from './portions';
import type { JuzDivision, OtherMaterial, Recital, RecitalKind, RecitalLog, Stretch } from './records';
import { surahName } from './surahNames';

export const UNHEARD_TRACK = 'unheard';

export const recitalBook = (materialId: string | null): string => materialId ?? 'quran';
export const recitalTrack = (materialId: string | null, kind: RecitalKind): string =>
  `${recitalBook(materialId)}_${kind}`;
export const unheardDayId = (studentId: string, date: Day): string => `${studentId}_${date}`;

export const isRecital = (log: RecitalLog): log is Recital => log.grade !== null;

export const portionOfRecital = ({ material_id, ranges, items }: Pick<Recital, 'material_id' | 'ranges' | 'items'>) =>
  material_id === null ? ranges.map(stretchOfRange) : items;

/** `Al-Mulk 1–12`, `Juz 30` or `Hadis Arbain 3–4`. */
export const recitalText = (log: Recital, division: JuzDivision): string =>
  log.material_id === null ? portionTitle(portionOfRecital(log), division) : `${log.unit} ${log.range}`;

/** The fields of a log that follow from what was recited. */
export function describeRecital(
  kind: RecitalKind,
  portion: readonly Stretch[],
  material: OtherMaterial | null,
): Pick<Recital, 'track' | 'unit' | 'range' | 'overlap_keys'> {
  const track = recitalTrack(material?.id ?? null, kind);
  if (material) return { track, unit: material.name, range: itemsText(portion), overlap_keys: [material.id] };

  const surahs = [...new Set(splitPath(portion, 'surah').map(({ from }) => surahName(ayahPlace(from)[0])))];
  const ayahs = portion.map(({ from, to }) => ({ from: ayahPlace(from)[1], to: ayahPlace(to)[1] }));
  return {
    track,
    unit: [...new Set([surahs[0], surahs.at(-1)])].join(' – '),
    range: surahs.length > 1 ? portionText(portion) : itemsText(ayahs),
    overlap_keys: pagesTouchedBy(portion).map(String),
  };
}
