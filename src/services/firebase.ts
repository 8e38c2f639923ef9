import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { AppSettings } from '../config/settings';
import { signInStorage } from './signInStorage';

// The lite Firestore SDK fails at once when offline. The full one would call an empty list a success.
export function openFirebase({ apiKey, projectId, functionsUrl }: AppSettings) {
  const app = initializeApp({ apiKey, projectId });
  // Failed reads are routine on a weak signal, and each is already shown to the user.
  setLogLevel('error');
  return {
    auth: initializeAuth(app, { persistence: signInStorage }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}

export type Firebase = ReturnType<typeof openFirebase>;
