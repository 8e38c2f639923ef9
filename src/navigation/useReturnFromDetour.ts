import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../context/session';
import { detourOf } from '../services/files/detour';
import { useNavigator } from './types';

/** If the app was killed behind the camera, reopens the form that was waiting for the photo. */
export function useReturnFromDetour() {
  const navigation = useNavigator();
  const userId = useSession().account.id;
  useEffect(() => {
    const slot = detourOf(userId);
    void slot.read().then(async (detour) => {
      if (!detour) return;
      // Once only: the form may no longer open, and must not then greet every start.
      if (detour.reopened) return slot.clear();
      // A browser is already there, since it reloads the same address.
      if (navigation.getState().routes.at(-1)?.name === detour.name) return;
      await slot.write({ ...detour, reopened: true }).catch(() => undefined);
      navigation.dispatch(CommonActions.navigate(detour.name, detour.params));
    });
  }, [navigation, userId]);
}
