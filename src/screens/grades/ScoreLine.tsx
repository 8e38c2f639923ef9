import { memo, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Stack, Text, useFieldStyles } from '../../components';
import { CORNER, SPACE, themed, THUMB } from '../../theme';

interface Props {
  id: string;
  position: number;
  name: string;
  value: string;
  error?: string;
  note?: string;
  readOnly: boolean;
  /** The grid's inputs by position, so that Enter can move to the next. */
  inputs: Map<number, TextInput | null>;
  /** Keep it stable, so that a key redraws one row. */
  onType: (id: string, typed: string) => void;
}

export const ScoreLine = memo(function ScoreLine(props: Props) {
  const { id, position, name, value, error, note, readOnly, inputs, onType } = props;
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  function moveOn() {
    const next = inputs.get(position + 1);
    if (next) next.focus();
    else inputs.get(position)?.blur();
  }
  return (
    <View style={styles.row}>
      <Text kind="small" ink="muted" style={styles.number}>
        {position + 1}
      </Text>
      <Stack gap="none" grow>
        <Text kind="label">{name}</Text>
        {(error ?? note) ? (
          <Text kind="small" ink={error ? 'bad' : 'waiting'} role="alert">
            {error ?? note}
          </Text>
        ) : null}
      </Stack>
      <TextInput
        ref={(input) => void inputs.set(position, input)}
        aria-label={name}
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        readOnly={readOnly}
        value={value}
        onChangeText={(typed) => onType(id, typed)}
        onSubmitEditing={moveOn}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.cell, fieldStyles.unringed, isFocused && fieldStyles.focused, Boolean(error) && styles.refused]}
      />
    </View>
  );
});

const useStyles = themed(({ hairline, outline, soft, text, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: hairline,
  },
  number: { minWidth: 20 },
  cell: {
    width: 64,
    height: THUMB,
    padding: 0,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: soft,
    color: text,
    fontSize: 16,
    fontWeight: '700',
    textAlign: 'center',
  },
  refused: { borderColor: tones.bad.ink, backgroundColor: tones.bad.ground, boxShadow: `0 0 0 1px ${tones.bad.ink}` },
}));
