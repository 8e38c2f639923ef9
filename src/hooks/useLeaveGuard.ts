import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../components/overlays';

interface GuardOptions {
  /** Asked at the moment of leaving, since a save may have ended after the last render. */
  isSaved?: () => boolean;
  onDiscard?: () => void;
}

/** Asks before going back throws away unsent work. */
export function useLeaveGuard(hasUnsentWork: boolean, { isSaved, onDiscard }: GuardOptions = {}) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsentWork, async ({ data }) => {
    if (!isSaved?.()) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
}
