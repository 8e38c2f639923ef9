import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { showFailure } from './overlays';

/** If it returns a promise that fails, the user is told why. */
export type Press = () => unknown;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Press;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims while pressed. */
export function Touch({ onPress, style, role = 'button', ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => void Promise.resolve(onPress()).catch(showFailure)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
