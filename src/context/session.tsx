import type { Account, Problem, Role } from '@rehal/domain';
import { QueryClientProvider, replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { restoreLanguage } from '../locales';
import { useAccountWatch } from '../services/accounts/useAccountWatch';
import { createUserCache, type UserCache } from '../services/cache';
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

export const useSession = () => useProvided(SessionContext);

interface OpenSessionProps {
  start: Remembered;
  cache: UserCache;
  temporaryPassword: string | null;
  onEnd: (why: Problem | null) => void;
  children: ReactNode;
}

function OpenSession({ start, cache, temporaryPassword, onEnd, children }: OpenSessionProps) {
  const { auth } = useServices().firebase;
  const [remembered, setRemembered] = useState(start);

  // On a full phone the user signs in again at the next start.
  useEffect(() => void rememberedSession.write(remembered).catch(() => undefined), [remembered]);

  // Drafts are kept apart from these, and return with their owner.
  const end = useCallback(
    (why: Problem | null) =>
      void Promise.allSettled([rememberedSession.clear(), cache.erase(), auth.signOut()]).then(() => onEnd(why)),
    [auth, onEnd, cache],
  );
  useEffect(() => () => cache.dispose(), [cache]);

  useAccountWatch(
    start.account.id,
    (account) => {
      if (replaceEqualDeep(remembered.account, account) === remembered.account) return;
      setRemembered((before) => ({ ...before, account }));
      void cache.queryClient.invalidateQueries();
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
    <QueryClientProvider client={cache.queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}

type AuthState = Pick<OpenSessionProps, 'start' | 'cache' | 'temporaryPassword'> | Pick<Entrance, 'ended'>;

async function restoreAuthState(): Promise<AuthState> {
  const [start] = await Promise.all([rememberedSession.read(), restoreLanguage()]);
  if (!start) return { ended: null };
  const cache = createUserCache(start.account.id);
  await cache.restore();
  return { start, cache, temporaryPassword: null };
}

/** Opens from the stored account, without waiting for the network. */
export function SessionProvider({
  signedOut,
  children,
}: {
  signedOut: (entrance: Entrance) => ReactNode;
  children: ReactNode;
}) {
  const [authState, setAuthState] = useState<AuthState | null>(null);
  const onEnd = useCallback((ended: Problem | null) => setAuthState({ ended }), []);

  useEffect(() => void restoreAuthState().then(setAuthState, () => onEnd(null)), [onEnd]);

  function enter(account: Account, password: string) {
    const temporaryPassword = account.must_change_password ? password : null;
    setAuthState({ start: { account }, cache: createUserCache(account.id), temporaryPassword });
  }

  if (!authState) return null;
  if ('ended' in authState) return signedOut({ ...authState, enter });
  return (
    <OpenSession {...authState} onEnd={onEnd}>
      {children}
    </OpenSession>
  );
}
