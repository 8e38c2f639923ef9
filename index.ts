import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { buildServices } from './adapters';
import { App } from './App';
import { readAppSettings } from './src/config/settings';
import { openFirebase } from './src/services/firebase';

const services = buildServices(openFirebase(readAppSettings()));
registerRootComponent(() => createElement(App, { services }));
