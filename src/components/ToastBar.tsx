import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, LIFT, SPACE, themed, THUMB } from '../theme';
import { Line } from './layout';
import { openToast, type Toast } from './overlays';
import { Text } from './Text';
import { Touch } from './Touch';

const TOAST_MS = 3000;
const TOAST_WITH_ACTION_MS = 8000;
const ABOVE_BOTTOM_BAR = 92;

export function ToastBar({ toast }: { toast: Toast }) {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(() => openToast.set(null), toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const { text, action } = toast;
  function act() {
    openToast.set(null);
    return action?.onPress();
  }
  return (
    <View style={[styles.toastPlace, { bottom: bottom + ABOVE_BOTTOM_BAR }, !action && styles.untouchable]}>
      <Line role="status" aria-live="polite" style={[styles.toast, !action && styles.untouchable]}>
        <Text ink="onSolid" grow>
          {text}
        </Text>
        {action && (
          <Touch onPress={act} style={styles.toastAction}>
            <Text kind="strong" ink="pale">
              {action.label}
            </Text>
          </Touch>
        )}
      </Line>
    </View>
  );
}

const useStyles = themed((palette) => ({
  toastPlace: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    backgroundColor: palette.charcoal,
    boxShadow: LIFT.card,
  },
  toastAction: { minHeight: THUMB, justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
