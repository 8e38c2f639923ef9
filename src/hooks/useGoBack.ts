import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

/** Null on a tab, and before sign-in. */
export function useGoBack(): (() => void) | null {
  const screen = useContext(NavigationContext);
  return screen?.getState().type === 'stack' ? () => screen.goBack() : null;
}
