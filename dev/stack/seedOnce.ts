import type { School } from '../school/connect';

/** Runs `seed` unless it has completed before. Data from an interrupted `seed` is deleted first. */
export async function seedOnce(school: School, seed: () => Promise<unknown>): Promise<void> {
  // Stored in Firestore, so that it is exported together with the data that it describes.
  const marker = school.firestore.doc('dev/seeded');
  if ((await marker.get()).exists) return;
  await school.wipe();
  await seed();
  await marker.set({ date: school.today() });
}
