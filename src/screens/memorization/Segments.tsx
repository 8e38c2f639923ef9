import { Line, Text, Touch, type Choice } from '../../components';
import { CORNER, themed, THUMB } from '../../theme';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: unknown;
  onChange: (value: Value) => void;
}

/** A few choices that share one row evenly. */
export function Segments<Value extends string>({ label, choices, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Line role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touch
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text kind="label" ink={isChosen ? 'onSolid' : 'text'} center style={choices.length > 3 && styles.tight}>
              {choice.label}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: CORNER.control, backgroundColor: palette.tones.plain.ground },
  segment: { flex: 1, alignSelf: 'stretch', minHeight: THUMB, justifyContent: 'center', borderRadius: CORNER.control },
  tight: { fontSize: 12.5, paddingHorizontal: 5 },
  chosen: { backgroundColor: palette.solid },
}));
