import { useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { NIGHT, usePalette } from '../theme';

/** The folding stand that holds an open book. */
export function RehalMark({ size }: { size: number }) {
  const { solid, onSolid } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={solid} />
      <Path d="M19 43 71 77M81 43 29 77" stroke={NIGHT.gold} strokeWidth={7} strokeLinecap="round" />
      <Path d="M48.5 54 23 37.5 29 23Q42 26 48.5 36ZM51.5 54 77 37.5 71 23Q58 26 51.5 36Z" fill={onSolid} />
    </Svg>
  );
}

export function SoftGlow({
  size,
  color,
  strength,
  place,
}: {
  size: number;
  color: string;
  strength: number;
  place: ViewStyle;
}) {
  const id = useId();
  return (
    <View style={[styles.decoration, place]}>
      <Svg width={size} height={size} aria-hidden>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={strength} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent from top to bottom. */
export function Fade({ colors: [top, bottom] }: { colors: readonly [string, string] }) {
  const id = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.decoration]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden>
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={top} />
            <Stop offset={1} stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ decoration: { position: 'absolute', pointerEvents: 'none' } });
