import { ScrollView } from 'react-native';
import { CORNER, NIGHT, SPACE, themed, THUMB, useIsDesktop } from '../theme';
import { DeferredList } from './Deferred';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: Press;
  role?: 'radio' | 'checkbox';
  onDark?: boolean;
}

export function ChoiceChip({ label, chosen, onPress, role = 'radio', onDark }: ChipProps) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, onDark && styles.glass, chosen && styles.chosen]}
    >
      <Text kind="label" ink={chosen || onDark ? 'onSolid' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
}

interface FilterProps<Value> {
  /** Read out, not shown. */
  label: string;
  choices: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  onDark?: boolean;
}

export const renderChoiceChips = <Value,>({
  choices,
  value,
  onChange,
  onDark,
}: Omit<FilterProps<Value>, 'label' | 'value'> & { value: unknown }) =>
  choices.map((choice) => (
    <ChoiceChip
      key={String(choice.value)}
      label={choice.label}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
      onDark={onDark}
    />
  ));

/** One row of chips that scrolls sideways. */
export function FilterChips<Value>({ label, ...chips }: FilterProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, useIsDesktop() && styles.wrapped]}
    >
      <DeferredList initialCount={8}>{renderChoiceChips<Value>(chips)}</DeferredList>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    minHeight: THUMB,
    minWidth: THUMB,
    maxWidth: 280,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  glass: { backgroundColor: NIGHT.glass, borderColor: NIGHT.glassEdge },
  chosen: { backgroundColor: palette.solid, borderColor: palette.solid },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm },
  // A mouse cannot swipe.
  wrapped: { flexWrap: 'wrap', flex: 1 },
}));
