import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { usePalette } from '../../theme';
import { ChoiceChip, renderChoiceChips, type Choice } from '../Chips';
import { Line } from '../layout';
import { Rows, TickRow } from '../Rows';
import { FieldFrame, useFieldStyles, type Editable } from './FieldFrame';

type OneOf<Value> = Editable<NoInfer<Value>, unknown> & { choices: readonly Choice<Value>[] };

/** Chips, for a few choices. */
export function ChoiceField<Value>({ choices, value, onChange, ...frame }: OneOf<Value>) {
  return (
    <FieldFrame {...frame}>
      <Line wrap role="radiogroup" aria-label={frame.label}>
        {renderChoiceChips<Value>({ choices, value, onChange })}
      </Line>
    </FieldFrame>
  );
}

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export function ManyChoiceField<Value>({
  choices,
  value,
  onChange,
  ...frame
}: Editable<NoInfer<Value>[], readonly NoInfer<Value>[]> & { choices: readonly Choice<Value>[] }) {
  return (
    <FieldFrame {...frame}>
      <Line wrap role="group" aria-label={frame.label}>
        {choices.map((choice) => (
          <ChoiceChip
            key={String(choice.value)}
            role="checkbox"
            label={choice.label}
            chosen={value.includes(choice.value)}
            onPress={() => onChange(toggled(value, choice.value))}
          />
        ))}
      </Line>
    </FieldFrame>
  );
}

/** The system's picker, for many choices. */
export function PickerField<Value>({ choices, value, onChange, ...frame }: OneOf<Value>) {
  const styles = useFieldStyles();
  const { text, card } = usePalette();
  const { t } = useWords('common');
  // The picker turns values into text on the web and iOS, so it is given positions.
  const position = choices.findIndex((choice) => choice.value === value);
  function choose(picked: string) {
    const choice = choices[Number(picked)];
    if (choice) onChange(choice.value);
  }
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, Boolean(frame.error) && styles.refused]}>
        <Picker
          aria-label={frame.label}
          accessibilityLabel={frame.label}
          prompt={frame.label}
          selectedValue={String(position)}
          onValueChange={choose}
          dropdownIconColor={text}
          style={[styles.input, { backgroundColor: card }]}
          itemStyle={{ height: 120, fontSize: 16, color: text }}
        >
          {position < 0 && <Picker.Item label={t('choose')} value="-1" />}
          {choices.map((choice, index) => (
            <Picker.Item key={index} label={choice.label} value={String(index)} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

export function TickField({ label, hint, error, value, onChange }: Editable<boolean>) {
  return (
    <Rows>
      <TickRow title={label} facts={error ?? hint} value={value} onChange={onChange} />
    </Rows>
  );
}
