import { afterAll } from '@jest/globals';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { DEV_PROJECT, DEV_REGION } from '../../dev/project';
import { openFirebase } from '../../src/services/firebase';
import { runningEmulators } from '../support/stack';

const emulators = runningEmulators();

/** Firebase's React Native build, talking to the demo school. */
export const firebase = openFirebase({
  apiKey: 'emulator',
  projectId: DEV_PROJECT,
  functionsUrl: `http://${emulators.functions}/${DEV_PROJECT}/${DEV_REGION}`,
});
connectAuthEmulator(firebase.auth, `http://${emulators.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, '127.0.0.1', Number(emulators.firestore.split(':')[1]));

afterAll(() => deleteApp(firebase.auth.app));
