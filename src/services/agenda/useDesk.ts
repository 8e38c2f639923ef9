import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { mimeOfName, Problem } from '@rehal/domain';
import { doc, setDoc } from 'firebase/firestore/lite';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import type { Loadable } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { sharedValue, useShared } from '../../utils/sharedValue';
import { asUser } from '../calls';
import { discardFilesIn, localCopyOf } from '../files/kept';
import { fetchRecord } from '../firestoreReads';
import type { Services } from '../ports';
import { problemOf } from '../requests';
import type { AgendaServer } from './drafts/delivery';
import { openDesk, type Desk } from './drafts/desk';
import type { ShelfState } from './drafts/shelf';

export type OpenDesk = Desk & ShelfState;

function serverFor({ firebase, media }: Services, userId: string): AgendaServer {
  const { auth, firestore } = firebase;
  // A send can outlast its owner's session, and must not go on as whoever signs in next.
  async function asOwner<T>(request: () => Promise<T>) {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Problem('signed-out');
    return request();
  }
  const ask = <T>(request: () => Promise<T>) => asOwner(() => asUser(firebase, request));
  return {
    upload: (uri, path) => asOwner(() => media.upload(uri, path, mimeOfName(path))),
    write: (entry) => ask(() => setDoc(doc(firestore, 'agenda_entries', entry.id), entry)),
    readEntry: (id) => ask(() => fetchRecord(firestore, 'agenda_entries', id)),
    readLesson: (id) => ask(() => fetchRecord(firestore, 'sessions', id)),
  };
}

function createDraftManager(services: Services, userId: string) {
  const state = sharedValue<ShelfState>({ drafts: {}, unsaved: [] });
  const opening = sharedValue<Loadable<Desk>>({ data: undefined, error: null, refetch: open });
  function open() {
    openDesk({
      userId,
      store: AsyncStorage,
      files: { locate: localCopyOf, discard: discardFilesIn },
      server: serverFor(services, userId),
      newId,
      clock: () => new Date(),
      publish: state.set,
    }).then(
      (data) => opening.set({ data, error: null, refetch: () => undefined }),
      (error: unknown) => opening.set({ data: undefined, error: problemOf(error), refetch: open }),
    );
  }
  open();
  return { state, opening };
}

// Cached per `services` object and user id, outside React, so that a submit continues after its screen unmounts.
const managerCache = new WeakMap<Services, Map<string, ReturnType<typeof createDraftManager>>>();

function getDraftManager(services: Services, userId: string) {
  const managersByUserId = managerCache.get(services) ?? new Map<string, ReturnType<typeof createDraftManager>>();
  const manager = managersByUserId.get(userId) ?? createDraftManager(services, userId);
  managersByUserId.set(userId, manager);
  managerCache.set(services, managersByUserId);
  return manager;
}

/** The signed-in teacher's drafts, and what can be done to them. */
export function useDesk(): Loadable<OpenDesk> {
  const { opening, state } = getDraftManager(useServices(), useSession().account.id);
  const read = useShared(opening);
  const screen = useContext(NavigationContext);
  // Each typed letter changes the drafts. Home and the list, lower in the stack, catch up when they are shown.
  const whileShown = useCallback(
    (redraw: () => void) => {
      const stopWatching = state.subscribe(() => (screen?.isFocused() ?? true) && redraw());
      const stopListening = screen?.addListener('focus', redraw);
      return () => {
        stopWatching();
        stopListening?.();
      };
    },
    [screen, state],
  );
  const shelf = useSyncExternalStore(whileShown, state.get);
  return { ...read, data: read.data && { ...read.data, ...shelf } };
}
