import type { Language } from '../core/wording';
import type { AwardLevel, ClubAchievement, ClubPredicate } from './records';

const PREDICATE_WORDS: Record<ClubPredicate, Record<Language, string>> = {
  excellent: { id: 'Sangat Baik', en: 'Very Good' },
  good: { id: 'Baik', en: 'Good' },
  fair: { id: 'Cukup', en: 'Fair' },
  needs_guidance: { id: 'Perlu Bimbingan', en: 'Needs Guidance' },
};

const LEVEL_WORDS: Record<AwardLevel, Record<Language, string>> = {
  school: { id: 'Madrasah', en: 'School' },
  district: { id: 'Kecamatan', en: 'District' },
  regency: { id: 'Kabupaten/Kota', en: 'Regency/City' },
  province: { id: 'Provinsi', en: 'Province' },
  national: { id: 'Nasional', en: 'National' },
  international: { id: 'Internasional', en: 'International' },
};

export const clubPredicateText = (predicate: ClubPredicate, language: Language = 'id'): string =>
  PREDICATE_WORDS[predicate][language];

export const awardLevelText = (level: AwardLevel, language: Language = 'id'): string => LEVEL_WORDS[level][language];

/** `Juara 1, Festival Hadrah` */
export const awardTitle = ({ rank, event }: Pick<ClubAchievement, 'rank' | 'event'>): string => `${rank}, ${event}`;

const SENTENCE_OPENINGS: Record<ClubPredicate, string> = {
  excellent: 'Menunjukkan keterampilan dan sikap yang sangat baik',
  good: 'Menunjukkan keterampilan dan sikap yang baik',
  fair: 'Menunjukkan perkembangan yang cukup',
  needs_guidance: 'Masih memerlukan bimbingan',
};
const REGULAR_RATE = 75;

/** Always Indonesian, because it goes on the report card. */
export function suggestedClubSentence(clubName: string, predicate: ClubPredicate, rate: number | null): string {
  const opening = `${SENTENCE_OPENINGS[predicate]} dalam kegiatan ${clubName}.`;
  if (rate === null) return opening;
  return `${opening} ${rate === 100 ? 'Selalu hadir' : rate >= REGULAR_RATE ? 'Rajin hadir' : 'Kehadiran perlu ditingkatkan'}.`;
}
