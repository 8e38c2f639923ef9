import type { Reason } from '@rehal/domain';
import { expect, onTestFinished } from 'vitest';
import { openSchool, type TestSchool } from './openSchool';

export * from './openSchool';

/** `openSchool` for the length of one test. */
export async function testSchool(options?: Parameters<typeof openSchool>[0]): Promise<TestSchool> {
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
