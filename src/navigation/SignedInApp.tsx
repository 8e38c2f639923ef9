import { DefaultTheme, getStateFromPath, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, Failure, Loaded, Page } from '../components';
import { SchoolProvider } from '../context/school';
import { useSession } from '../context/session';
import { useWords } from '../hooks/useWords';
import { FirstPasswordPage } from '../screens/accounts/PasswordForms';
import { CrashPage } from '../screens/home/CrashPage';
import { usePalette } from '../theme';
import type { Loadable } from '../utils/loadable';
import { DeferredWhilePreloaded } from './DeferredWhilePreloaded';
import { getScreenComponent } from './screenLoader';
import { RoleTabs } from './RoleTabs';
import { ROUTE_TABLE, type RouteName } from './routes';
import type { RouteEntry, Routes } from './types';

const Screens = createNativeStackNavigator<Routes>();
const entries = Object.entries(ROUTE_TABLE) as [RouteName, RouteEntry][];

const HOME_STATE = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'HomeTab' }] } }] };

const linking: LinkingOptions<Routes> = {
  prefixes: ['rehal://'],
  // Parsing a path first compiles every route's pattern, which a launch to Home does not need.
  getStateFromPath: (path, config) => (path === '/' ? HOME_STATE : getStateFromPath(path, config)),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { HomeTab: '', CalendarTab: 'kalender', MainTab: 'utama', InboxTab: 'pesan', ProfileTab: 'profil' },
      },
      ...Object.fromEntries(entries.map(([name, { path }]) => [name, path])),
    },
  },
};

/** A courtesy for a forwarded link. The rules and the server are what refuse. */
function RoleGate({ roles, children }: Pick<RouteEntry, 'roles'> & { children: ReactNode }) {
  const { account } = useSession();
  if (roles.some((role) => account.roles.includes(role)))
    return <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>;
  return (
    <Page title="Rehal">
      <Failure problem={{ reason: 'not-authorized' }} />
    </Page>
  );
}

const stack = (
  <Screens.Navigator screenOptions={{ headerShown: false }}>
    <Screens.Screen name="Tabs" component={RoleTabs} />
    {entries.map(([name, { roles }]) => (
      <Screens.Screen
        key={name}
        name={name}
        getComponent={() => getScreenComponent(name)}
        layout={({ children }) => (
          <RoleGate roles={roles}>
            <DeferredWhilePreloaded>{children}</DeferredWhilePreloaded>
          </RoleGate>
        )}
      />
    ))}
  </Screens.Navigator>
);

function OpeningPage({ read }: { read: Loadable<unknown> }) {
  const { t } = useWords('accounts');
  const { signOut } = useSession();
  return (
    <Page title="Rehal">
      <Loaded read={read}>{() => null}</Loaded>
      {read.error && <Button kind="quiet" label={t('signOut')} onPress={signOut} />}
    </Page>
  );
}

export function SignedInApp({ children }: { children?: ReactNode }) {
  const { account } = useSession();
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);
  if (account.must_change_password) return <FirstPasswordPage />;
  return (
    <SchoolProvider waiting={(read) => <OpeningPage read={read} />}>
      <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
        {stack}
        {children}
      </NavigationContainer>
    </SchoolProvider>
  );
}
