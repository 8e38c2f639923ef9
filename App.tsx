import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/AppFrame';
import { ServicesContext } from './src/context/services';
import { SessionProvider } from './src/context/session';
import { SignedInApp } from './src/navigation/SignedInApp';
import { SignInPage } from './src/screens/accounts/SignInPage';
import { CrashPage } from './src/screens/home/CrashPage';
import type { Services } from './src/services/ports';
import { PaletteProvider } from './src/theme';

/** `children` are drawn beside the screens once someone is signed in. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <PaletteProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppFrame>
            <ErrorBoundary FallbackComponent={CrashPage}>
              <SessionProvider signedOut={(entrance) => <SignInPage {...entrance} />}>
                <SignedInApp>{children}</SignedInApp>
              </SessionProvider>
            </ErrorBoundary>
          </AppFrame>
        </SafeAreaProvider>
      </PaletteProvider>
    </ServicesContext>
  );
}
