import type { Firebase } from '../src/services/firebase';
import type { Services } from '../src/services/ports';
import { httpMediaStore } from './httpMediaStore';
import { inboxNotifier } from './inboxNotifier';

export const buildServices = (firebase: Firebase): Services => ({
  firebase,
  media: httpMediaStore(firebase),
  notifier: inboxNotifier(firebase),
});
