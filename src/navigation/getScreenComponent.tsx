import type { ComponentType } from 'react';
import type { RouteName } from './routes';
import * as screenComponents from './screenComponents';

export const getScreenComponent = (name: RouteName): ComponentType => screenComponents[name];
