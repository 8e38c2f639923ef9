import type { CastName } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

export interface TourStop<Params = object | undefined> {
  /** One member of the cast for each role that the screen differs for. */
  as: CastName[];
  /** Finds a well-filled record to show, in the demo school and in the large one. It writes nothing. */
  params?: (school: School) => Params | Promise<Params>;
}

export type Tour<Routes> = { [Name in keyof Routes]: TourStop<Routes[Name]> };
