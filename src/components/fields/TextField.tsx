import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { usePalette } from '../../theme';
import { RoundButton } from '../Button';
import { Glyph, type Icon } from '../symbols';
import { FieldFrame, useFieldStyles, type Editable } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const KEYPADS = {
  text: {},
  paragraphs: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: VERBATIM,
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  password: VERBATIM,
} satisfies Record<string, TextInputProps>;

interface Props
  extends
    Editable<string, string | number | null | undefined>,
    Pick<TextInputProps, 'placeholder' | 'autoComplete' | 'autoFocus' | 'onSubmitEditing' | 'readOnly'> {
  kind?: keyof typeof KEYPADS;
  icon?: Icon;
  /** How tall a box of paragraphs is. */
  lines?: number;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  kind = 'text',
  icon,
  lines = 4,
  ...input
}: Props) {
  const styles = useFieldStyles();
  const { muted } = usePalette();
  const { t } = useWords('common');
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isPassword = kind === 'password';
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <View
        style={[
          styles.box,
          icon && styles.tall,
          isPassword && styles.endsInButton,
          isFocused && styles.focused,
          Boolean(error) && styles.refused,
          input.readOnly && styles.locked,
        ]}
      >
        {icon && <Glyph icon={icon} />}
        <TextInput
          {...KEYPADS[kind]}
          {...input}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={muted}
          style={[
            styles.input,
            styles.unringed,
            kind === 'paragraphs' && [styles.paragraphs, { minHeight: 24 + lines * 20 }],
          ]}
        />
        {isPassword && (
          <RoundButton
            kind="quiet"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'password.hide' : 'password.show')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
