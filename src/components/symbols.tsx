import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, NIGHT, usePalette, type Tone } from '../theme';
import { Text, type Ink } from './Text';

export type Icon = LucideIcon;

/** An icon in one of the text colours. It is decoration: the words beside it carry the meaning. */
export const Glyph = memo(function Glyph({
  icon: IconComponent,
  ink = 'muted',
  size = 20,
}: {
  icon: Icon;
  ink?: Ink;
  size?: number;
}) {
  const palette = usePalette();
  const color =
    ink === 'pale'
      ? NIGHT.pale
      : ink === 'text' || ink === 'muted' || ink === 'onSolid'
        ? palette[ink]
        : palette.tones[ink].ink;
  return <IconComponent color={color} size={size} aria-hidden style={styles.fixed} />;
});

export function IconWell({ icon, tone = 'accent', size = 40 }: { icon: Icon; tone?: Tone; size?: number }) {
  const { ground } = usePalette().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Glyph icon={icon} ink={tone} size={size / 2} />
    </View>
  );
}

/** A status as a word and a colour. */
export const Pill = memo(function Pill({ label, tone = 'plain' }: { label: string; tone?: Tone }) {
  const { ground } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Text kind="small" ink={tone} style={styles.bold}>
        {label}
      </Text>
    </View>
  );
});

export function Monogram({ name, size = 40 }: { name: string; size?: number }) {
  const letters = name
    .split(' ')
    .filter(Boolean)
    .slice(0, 2)
    .map(([first]) => first);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: usePalette().soft }]}>
      <Text kind="title" ink="accent" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
  disc: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: CORNER.pill, paddingHorizontal: 10, paddingVertical: 3 },
  bold: { fontWeight: '700' },
});
