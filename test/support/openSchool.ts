import { randomUUID } from 'node:crypto';
import type { ServerParts } from '@rehal/functions/core/parts';
import { connectSchool } from '../../dev/school/connect';
import { writeSchool } from '../../dev/school/people';
import { runningEmulators } from './stack';

/** Monday 11 January 2027, 08:00 in WIB. */
export const MONDAY_MORNING = '2027-01-11T01:00:00.000Z';

interface Options {
  classSizes?: number[];
  clock?: string;
  parts?: Partial<ServerParts>;
}

/** A small school with no history, in a project of its own. The caller closes it. */
export async function openSchool({ classSizes = [4, 3, 2], clock = MONDAY_MORNING, parts }: Options = {}) {
  const school = connectSchool(runningEmulators(), `demo-${randomUUID().slice(0, 13)}`, parts);
  school.setClock(clock);
  return { ...school, plan: await writeSchool(school, classSizes), close: () => school.wipe().then(school.close) };
}

export type TestSchool = Awaited<ReturnType<typeof openSchool>>;
