import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { createElement } from 'react';
import { App } from '../App';
import { buildServices } from '../adapters';
import { openFirebase } from '../src/services/firebase';
import { gatewayUrl } from './gatewayUrl';
import { DEV_PROJECT, DEV_REGION } from './project';
import { TestHandles } from './TestHandles';

const { origin, hostname, port } = gatewayUrl();
const firebase = openFirebase({
  apiKey: 'emulator',
  projectId: DEV_PROJECT,
  functionsUrl: `${origin}/${DEV_PROJECT}/${DEV_REGION}`,
});
connectAuthEmulator(firebase.auth, origin, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, hostname, Number(port));

const services = buildServices(firebase);
registerRootComponent(() => createElement(App, { services }, createElement(TestHandles)));
