import type { ComponentType } from 'react';
import type { RouteName } from './routes';
import * as screenComponents from './screenComponents';

export const getScreenComponent = (name: RouteName): ComponentType => screenComponents[name];

/** Evaluates the screen's modules now, so that its first open does not. */
export const preloadScreen = (name: RouteName): void => void screenComponents[name];
