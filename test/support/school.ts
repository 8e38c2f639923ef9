import { randomUUID } from 'node:crypto';
import type { Reason } from '@rehal/domain';
import type { ServerParts } from '@rehal/functions/core/parts';
import { expect, onTestFinished } from 'vitest';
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

/** `openSchool` for the length of one test. */
export async function testSchool(options?: Options): Promise<TestSchool> {
  const school = await openSchool(options);
  onTestFinished(school.close);
  return school;
}

export const expectRefusal = (work: Promise<unknown>, reason: Reason) => expect(work).rejects.toMatchObject({ reason });

/** Every stored document by its path, to show that something changed nothing. */
export async function everythingStored({ firestore }: Pick<TestSchool, 'firestore'>) {
  const snapshots = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}
