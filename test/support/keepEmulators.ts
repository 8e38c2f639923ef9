import { script } from '../../dev/stack/processes';
import { startTestEmulators } from './start';

script(async (atEnd) => {
  await startTestEmulators(atEnd);
  console.log('The test emulators are ready. Ctrl-C stops them.');
  await new Promise(() => undefined);
});
