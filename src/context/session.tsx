import type { Account, Problem, Role } from '@rehal/domain';
import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { restoreLanguage } from '../locales';
import { useAccountWatch } from '../services/accounts/useAccountWatch';
import { CACHE_LIFETIME_MS, CACHE_VERSION, cacheOnDevice, newQueryClient } from '../services/cache';
import { deviceSlot } from '../utils/deviceSlot';
import { useServices } from './services';
import { useProvided } from './useProvided';

interface Viewpoint {
  /** The role whose menus are shown. Rights come from all of the account's roles. */
  role: Role;
  /** The chosen child, or a student's own record. */
  studentId: string | null;
}

type Remembered = { account: Account } & Partial<Viewpoint>;

interface Session extends Viewpoint {
  account: Account;
  /** Known only just after signing in with one, so that replacing it need not ask for it again. */
  temporaryPassword: string | null;
  switchTo: (viewpoint: Partial<Viewpoint>) => void;
  signOut: () => void;
}

export interface Entrance {
  /** Why the last session ended, when the user did not end it. */
  ended: Problem | null;
  enter: (account: Account, password: string) => void;
}

const SessionContext = createContext<Session | null>(null);
const rememberedSession = deviceSlot<Remembered>('session');
const isWorthKeeping = (query: Query) => query.state.data !== undefined && !query.meta?.passing;

export const useSession = () => useProvided(SessionContext);

interface OpenSessionProps {
  start: Remembered;
  temporaryPassword: string | null;
  onEnd: (why: Problem | null) => void;
  children: ReactNode;
}

function OpenSession({ start, temporaryPassword, onEnd, children }: OpenSessionProps) {
  const { auth } = useServices().firebase;
  const [remembered, setRemembered] = useState(start);
  const [client] = useState(newQueryClient);
  const [persister] = useState(() => cacheOnDevice(start.account.id));

  // On a full phone the user signs in again at the next start.
  useEffect(() => void rememberedSession.write(remembered).catch(() => undefined), [remembered]);

  // Drafts are kept apart from these, and return with their owner.
  const end = useCallback(
    (why: Problem | null) =>
      void Promise.allSettled([rememberedSession.clear(), persister.close(), auth.signOut()]).then(() => onEnd(why)),
    [auth, onEnd, persister],
  );
  useEffect(() => () => client.clear(), [client]);

  useAccountWatch(
    start.account.id,
    (account) => {
      if (replaceEqualDeep(remembered.account, account) === remembered.account) return;
      setRemembered((before) => ({ ...before, account }));
      void client.invalidateQueries();
    },
    end,
  );

  const session = useMemo((): Session => {
    const { account, role, studentId } = remembered;
    return {
      account,
      role: account.roles.find((held) => held === role) ?? account.roles[0] ?? 'student',
      studentId: account.student_ids.find((id) => id === studentId) ?? account.student_ids[0] ?? null,
      temporaryPassword: account.must_change_password ? temporaryPassword : null,
      switchTo: (viewpoint) => setRemembered((before) => ({ ...before, ...viewpoint })),
      signOut: () => end(null),
    };
  }, [remembered, temporaryPassword, end]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        buster: CACHE_VERSION,
        dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
      }}
    >
      <SessionContext value={session}>{children}</SessionContext>
    </PersistQueryClientProvider>
  );
}

type Standing = { start: Remembered | null; temporaryPassword?: string; ended?: Problem | null };

/** Opens from the stored account, without waiting for the network. */
export function SessionProvider({
  signedOut,
  children,
}: {
  signedOut: (entrance: Entrance) => ReactNode;
  children: ReactNode;
}) {
  const [standing, setStanding] = useState<Standing | null>(null);
  const onEnd = useCallback((ended: Problem | null) => setStanding({ start: null, ended }), []);

  useEffect(() => {
    void Promise.all([rememberedSession.read(), restoreLanguage()]).then(
      ([start]) => setStanding({ start }),
      () => onEnd(null),
    );
  }, [onEnd]);

  if (!standing) return null;
  const { start, temporaryPassword = null, ended = null } = standing;
  if (!start) {
    return signedOut({
      ended,
      enter: (account, password) =>
        setStanding({ start: { account }, temporaryPassword: account.must_change_password ? password : undefined }),
    });
  }
  return (
    <OpenSession start={start} temporaryPassword={temporaryPassword} onEnd={onEnd}>
      {children}
    </OpenSession>
  );
}
