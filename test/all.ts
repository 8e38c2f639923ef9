import { runToEnd, script } from '../dev/stack/processes';
import { chromiumOptions } from './support/chromium';
import { buildWebApp, startTestEmulators } from './support/start';

script(async (atEnd) => {
  // Fail now if Chromium is missing, not after the other suites.
  chromiumOptions();
  await Promise.all([startTestEmulators(atEnd), buildWebApp()]);
  await runToEnd('vitest', ['run']);
  await runToEnd('tsx', ['test/support/seedTour.ts']);
  await runToEnd('jest', ['--maxWorkers', '2']);
  await runToEnd('playwright', ['test', '--config', 'test/browser']);
});
