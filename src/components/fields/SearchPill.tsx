import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { usePalette } from '../../theme';
import { RoundButton } from '../Button';
import { Glyph } from '../symbols';
import { useFieldStyles } from './FieldFrame';

export function SearchPill({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (typed: string) => void;
}) {
  const styles = useFieldStyles();
  const { muted } = usePalette();
  const { t } = useWords('common');
  return (
    <View style={[styles.box, styles.pill, styles.endsInButton]}>
      <Glyph icon={Search} size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        inputMode="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[styles.input, styles.unringed]}
      />
      {value ? <RoundButton kind="quiet" icon={X} label={t('clear')} onPress={() => onChange('')} /> : null}
    </View>
  );
}
