import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../hooks/useWords';
import { CORNER, SPACE, themed, useIsDesktop } from '../theme';
import { useReducedMotion } from '../theme/motion';
import { RoundButton } from './Button';
import { Line, Stack } from './layout';
import { OverlayHost } from './OverlayHost';
import { openToast } from './overlays';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, or a dialog on a desktop. It is open for as long as it is rendered. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useWords('common');
  const { bottom } = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isStill = useReducedMotion();
  // A toast from before would cover the sheet's last field.
  useEffect(() => openToast.set(null), []);
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : 80));
  useEffect(
    () => Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(),
    [translateY],
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isDesktop && styles.centred]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[styles.sheet, isDesktop && styles.dialog, { paddingBottom: bottom, transform: [{ translateY }] }]}
        >
          <Line style={styles.part}>
            <Stack gap="none" grow>
              <Text kind="title" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text kind="small" ink="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <RoundButton icon={X} label={t('close')} onPress={onClose} />
          </Line>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={[styles.part, styles.footer]}>
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
        <OverlayHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    backgroundColor: palette.page,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  dialog: { borderRadius: CORNER.sheet },
  part: { padding: SPACE.lg },
  footer: { paddingTop: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.lg },
}));
