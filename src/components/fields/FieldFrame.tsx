import type { ReactNode } from 'react';
import { CORNER, SPACE, themed } from '../../theme';
import { Stack } from '../layout';
import { Text } from '../Text';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a Line with another field. */
  grow?: boolean;
}

export interface Editable<Value, Given = Value> extends Labelled {
  value: Given;
  onChange: (value: Value) => void;
}

/** The label above a field and its error below. */
export function FieldFrame({ label, hint, error, grow, children }: Labelled & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <Stack gap="none" grow={grow} style={[styles.frame, grow && styles.topOfLine]}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? (
        <Text kind="small" ink="bad" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text kind="small" ink="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = themed((palette) => ({
  frame: { gap: 6 },
  topOfLine: { alignSelf: 'flex-start' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  tall: { minHeight: 56 },
  endsInButton: { paddingRight: SPACE.xs },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  refused: { borderColor: palette.tones.bad.ink },
  locked: { backgroundColor: palette.tones.plain.ground, borderColor: palette.hairline },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    color: palette.text,
    backgroundColor: 'transparent',
    borderWidth: 0,
  },
  // The box shows the focus instead.
  unringed: { outlineWidth: 0, outlineStyle: 'solid' },
  paragraphs: { paddingVertical: SPACE.md, textAlignVertical: 'top' },
  pill: { borderRadius: CORNER.pill, minHeight: 46, borderColor: palette.hairline },
}));
