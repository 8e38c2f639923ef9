import type { CastName } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

export interface TourStop<Params = object | undefined> {
  /** One member of the cast for each role that the screen differs for. */
  as: CastName[];
  /** Finds a well-filled record to show, in the demo school and in the large one. It writes nothing. */
  params?: (school: School) => Params | Promise<Params>;
}

export type Tour<Routes> = { [Name in keyof Routes]: TourStop<Routes[Name]> };

export interface TourLink {
  name: string;
  who: CastName;
  path: string;
  params?: object;
}

/** What a screen says when it crashed, failed, was refused, or shows a gap or a string's key. */
export const BROKEN_SCREEN =
  /gagal ditampilkan|Belum bisa dimuat|Tidak diizinkan|Tidak ditemukan|tidak punya akses|\bundefined\b|\bnull\b|NaN|\{\{|^[a-z]\w+\.[a-z][\w.]+$/;
