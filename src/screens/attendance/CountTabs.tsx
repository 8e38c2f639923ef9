import { StyleSheet } from 'react-native';
import { Line, Text, Touch } from '../../components';
import { CORNER, SPACE, usePalette, type Tone } from '../../theme';

interface Props<Value> {
  /** Read out, not shown. */
  label: string;
  /** A count is undefined until it has loaded. */
  tabs: { value: Value; label: string; count: number | undefined; tone: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tinted counts side by side, each opening the list that it counts. */
export function CountTabs<Value extends string>({ label, tabs, value, onChange }: Props<Value>) {
  const { tones } = usePalette();
  return (
    <Line role="radiogroup" aria-label={label} gap="xs">
      {tabs.map((tab) => {
        const { ground, ink } = tones[tab.tone];
        return (
          <Touch
            key={tab.value}
            role="radio"
            aria-checked={tab.value === value}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { backgroundColor: ground, borderColor: tab.value === value ? ink : ground }]}
          >
            <Text kind="title" ink={tab.tone} center>
              {tab.count ?? '–'}
            </Text>
            <Text kind="small" ink={tab.tone} center>
              {tab.label}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignSelf: 'stretch', padding: SPACE.xs, borderWidth: 2, borderRadius: CORNER.control },
});
