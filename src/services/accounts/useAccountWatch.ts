import NetInfo from '@react-native-community/netinfo';
import type { Account, Problem, Reason } from '@rehal/domain';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/services';
import { refreshShown } from '../../hooks/useRefreshWhenShown';
import { latestFailure } from '../requests';
import { fetchOwnAccount, ownAccountEdits } from './signIn';

const OFFLINE_RETRY_MS = 5000;
const ENDS_SESSION: Reason[] = ['deactivated', 'signed-out'];
const HINTS_AT_CHANGE: (Reason | undefined)[] = [...ENDS_SESSION, 'not-authorized', 'must-change-password'];

// NetInfo would otherwise call a third party to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the stored account true. The same read tests the connection, since NetInfo is only a hint. */
export function useAccountWatch(
  userId: string,
  onAccount: (account: Account) => void,
  onEnded: (why: Problem) => void,
) {
  const { firebase } = useServices();
  const found = useEffectEvent(onAccount);
  const ended = useEffectEvent(onEnded);

  useEffect(() => {
    let state: 'idle' | 'checking' | 'stopped' = 'idle';
    let reading: Promise<unknown> = Promise.resolve();
    function check() {
      if (state !== 'idle') return;
      state = 'checking';
      reading = fetchOwnAccount(firebase, userId)
        .then((account) => state !== 'stopped' && found(account))
        .catch((problem: Problem) => {
          if (state === 'stopped' || !ENDS_SESSION.includes(problem.reason)) return;
          state = 'stopped';
          ended(problem);
        })
        .finally(() => state === 'checking' && (state = 'idle'));
    }
    check();
    const retry = setInterval(() => !onlineManager.isOnline() && check(), OFFLINE_RETRY_MS);
    const foreground = AppState.addEventListener('change', (now) => {
      if (now !== 'active') return;
      check();
      void refreshShown({ onlyIfStale: true });
    });
    const stops = [
      NetInfo.addEventListener(check),
      ownAccountEdits.subscribe(() => void reading.then(check)),
      latestFailure.subscribe(() => HINTS_AT_CHANGE.includes(latestFailure.get()?.reason) && check()),
    ];
    return () => {
      state = 'stopped';
      clearInterval(retry);
      foreground.remove();
      stops.forEach((stop) => stop());
    };
  }, [firebase, userId]);
}
