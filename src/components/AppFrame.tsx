import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../context/connection';
import { useWords } from '../hooks/useWords';
import { SPACE, themed } from '../theme';
import { Line } from './layout';
import { OverlayHost } from './OverlayHost';
import { Glyph } from './symbols';
import { Text } from './Text';

const OFFLINE_BAR_HEIGHT = 40;

/** Keeps every screen clear of the keyboard, and pushes the app down under the offline bar. */
export function AppFrame({ children }: { children: ReactNode }) {
  const isOnline = useOnline();
  const insets = useSafeAreaInsets();
  const { t } = useWords('common');
  const styles = useStyles();
  const remaining = useMemo(
    () => ({ ...insets, left: 0, right: 0, top: isOnline ? insets.top : 0 }),
    [insets, isOnline],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <StatusBar style={isOnline ? 'auto' : 'light'} />
      {!isOnline && (
        <Line
          role="status"
          style={[styles.bar, { paddingTop: insets.top, minHeight: OFFLINE_BAR_HEIGHT + insets.top }]}
        >
          <Glyph icon={WifiOff} ink="onSolid" size={16} />
          <Text kind="small" ink="onSolid">
            {t('offline.bar')}
          </Text>
        </Line>
      )}
      <View style={styles.frame}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        <OverlayHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  frame: { flex: 1, backgroundColor: palette.page },
  bar: { justifyContent: 'center', paddingHorizontal: SPACE.lg, backgroundColor: palette.charcoal },
}));
