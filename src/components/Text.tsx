import { Text as NativeText, type TextProps } from 'react-native';
import { LETTERING, NIGHT, themed, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'muted' | 'onSolid' | 'pale';

interface Props extends TextProps {
  kind?: keyof typeof LETTERING;
  ink?: Ink;
  center?: boolean;
  /** Takes the room left in a row, and wraps there. */
  grow?: boolean;
}

export function Text({ kind = 'body', ink = 'text', center, grow, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...rest}
      style={[styles[kind], styles[ink], center ? styles.center : styles.left, grow && styles.grow, style]}
    />
  );
}

/** Grey facts joined by middle dots. Empty ones are left out. */
export const dotted = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

const useStyles = themed(({ text, muted, onSolid, tones }) => ({
  ...LETTERING,
  text: { color: text },
  muted: { color: muted },
  onSolid: { color: onSolid },
  pale: { color: NIGHT.pale },
  good: { color: tones.good.ink },
  waiting: { color: tones.waiting.ink },
  neutral: { color: tones.neutral.ink },
  bad: { color: tones.bad.ink },
  plain: { color: tones.plain.ink },
  accent: { color: tones.accent.ink },
  // An Arabic name would otherwise jump to the right of its row.
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
}));
