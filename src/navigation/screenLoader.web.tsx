import { Problem } from '@rehal/domain';
import { createElement, type ComponentType } from 'react';
import { WhenLoaded } from '../components/WhenLoaded';
import type { Loadable } from '../utils/loadable';
import { sharedValue, useShared } from '../utils/sharedValue';
import type { RouteName } from './routes';

// A browser downloads the app, so sign-in and Home must not wait for the other screens' code.
const screensChunk = sharedValue<Loadable<Record<RouteName, ComponentType>>>({
  data: undefined,
  error: null,
  refetch: loadScreensChunk,
});

async function loadScreensChunk() {
  if (screensChunk.get().data) return;
  try {
    const data = await import('./screenComponents');
    screensChunk.set({ ...screensChunk.get(), data });
  } catch {
    screensChunk.set({ ...screensChunk.get(), error: new Problem('offline') });
  }
}

/** Downloads every screen's code, and evaluates the modules of `name`. */
export function preloadScreen(name: RouteName): void {
  void loadScreensChunk().then(() => screensChunk.get().data?.[name]);
}

function ChunkScreen({ name }: { name: RouteName }) {
  return (
    <WhenLoaded title="Rehal" read={useShared(screensChunk)}>
      {(screens) => createElement(screens[name])}
    </WhenLoaded>
  );
}

// A component's identity must be stable, or React remounts the screen on every navigation.
const componentCache: Partial<Record<RouteName, ComponentType>> = {};

export function getScreenComponent(name: RouteName): ComponentType {
  componentCache[name] ??= () => createElement(ChunkScreen, { name });
  return componentCache[name];
}
