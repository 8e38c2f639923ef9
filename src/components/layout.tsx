import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../theme';

interface Props extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room left in its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: Props) {
  return <View {...rest} style={[styles[gap], grow && styles.grow, style]} />;
}

export function Line({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <View {...rest} style={[styles.line, styles[gap], grow && styles.grow, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  none: {},
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
  xxl: { gap: SPACE.xxl },
});
