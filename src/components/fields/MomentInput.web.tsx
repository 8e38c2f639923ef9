import { useColorScheme, View } from 'react-native';
import { usePalette } from '../../theme';
import { useFieldStyles } from './FieldFrame';
import type { MomentProps } from './MomentInput';

const BARE = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  border: 0,
  background: 'none',
  font: '16px Roboto, system-ui, sans-serif',
};

export function MomentInput({ mode, label, value, onChange, isRefused, min, max }: MomentProps) {
  const styles = useFieldStyles();
  const look = { ...BARE, color: usePalette().text, colorScheme: useColorScheme() };
  return (
    <View style={[styles.box, isRefused && styles.refused]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={look}
      />
    </View>
  );
}
