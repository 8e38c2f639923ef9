import { useEffect, useId } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../hooks/useWords';
import { CORNER, LIFT, SPACE, themed, THUMB } from '../theme';
import { sharedValue, useShared } from '../utils/sharedValue';
import { Button } from './Button';
import { Line, Stack } from './layout';
import { openQuestion, openToast } from './overlays';
import { Text } from './Text';
import { Touch } from './Touch';

const TOAST_MS = 3000;
const TOAST_WITH_ACTION_MS = 8000;
const ABOVE_BOTTOM_BAR = 92;

const hosts = sharedValue<string[]>([]);

function QuestionDialog() {
  const question = useShared(openQuestion);
  const { t } = useWords('common');
  const styles = useStyles();
  if (!question) return null;
  const { title, body, confirm, cancel = t('cancel'), danger, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Stack gap="lg" style={styles.dialog}>
          <Text kind="title" role="heading">
            {title}
          </Text>
          {body ? <Text ink="muted">{body}</Text> : null}
          <Stack gap="sm">
            <Button label={confirm} kind={danger ? 'danger' : 'solid'} onPress={() => answer(true)} />
            {cancel ? <Button label={cancel} kind="soft" onPress={() => answer(false)} /> : null}
          </Stack>
        </Stack>
      </View>
    </Modal>
  );
}

function ToastBar() {
  const shown = useShared(openToast);
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => openToast.set(null), shown.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;

  const { text, action } = shown;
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

/** iOS shows a modal only from inside the topmost one, so each sheet has a host too, and the newest host draws. */
export function OverlayHost() {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  if (useShared(hosts).at(-1) !== id) return null;
  return (
    <>
      <ToastBar />
      <QuestionDialog />
    </>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    backgroundColor: palette.card,
    borderRadius: CORNER.sheet,
    padding: SPACE.xl,
  },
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
