import { runToEnd, script } from '../dev/stack/processes';
import { chromiumOptions } from './support/chromium';
import { buildWebApp, startTestEmulators } from './support/start';

/** These share the emulators' demo project, so they run in sequence. */
async function runAppSuites() {
  await buildWebApp();
  await runToEnd('tsx', ['test/support/seedTour.ts']);
  await runToEnd('jest', ['--runInBand']);
  await runToEnd('playwright', ['test', '--config', 'test/browser']);
}

script(async (addCleanup) => {
  // Throws now if Chromium is missing, not after the other suites.
  chromiumOptions();
  await startTestEmulators(addCleanup);
  // Each Vitest test has an emulator project of its own, so Vitest can run in parallel with the app suites.
  const results = await Promise.allSettled([runToEnd('vitest', ['run']), runAppSuites()]);
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) throw new Error(failures.map(({ reason }) => (reason as Error).message).join('\n'));
});
