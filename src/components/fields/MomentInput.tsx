import DateTimePicker from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Glyph } from '../symbols';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useFieldStyles } from './FieldFrame';

export interface MomentProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD`, `HH:MM`, or empty. */
  value: string;
  onChange: (value: string) => void;
  isRefused: boolean;
  min?: string;
  max?: string;
}

// The picker shows the device's wall clock. Reading and writing it the same way keeps zones out of this.
const noonOf = (day: string) => new Date(`${day}T12:00:00`);
const wallClockOf = (date: Date) => new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();

export function MomentInput({ mode, label, value, onChange, isRefused, min, max }: MomentProps) {
  const styles = useFieldStyles();
  const { t, show, language } = useWords('common');
  const [shown, setShown] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const words = value ? (isDate ? show.day(value) : show.time(value)) : t('choose');

  function open() {
    Keyboard.dismiss();
    setShown(!value ? new Date() : isDate ? noonOf(value) : new Date(`2000-01-01T${value}:00`));
  }
  function pick(date: Date, staysOpen: boolean) {
    setShown(staysOpen ? date : null);
    onChange(isDate ? wallClockOf(date).slice(0, 10) : wallClockOf(date).slice(11, 16));
  }
  // Android shows a dialog that closes itself; iOS shows a wheel in place.
  const isInline = Platform.OS === 'ios';

  return (
    <>
      <Touch aria-label={label} aria-valuetext={words} onPress={open} style={[styles.box, isRefused && styles.refused]}>
        <Text grow ink={value ? 'text' : 'muted'}>
          {words}
        </Text>
        <Glyph icon={isDate ? CalendarDays : Clock} />
      </Touch>
      {shown && (
        <DateTimePicker
          mode={mode}
          value={shown}
          display={isInline ? 'spinner' : 'default'}
          locale={language}
          is24Hour
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          onValueChange={(_event, date) => pick(date, isInline)}
          onDismiss={() => setShown(null)}
        />
      )}
      {shown && isInline && <Button kind="soft" label={t('done')} onPress={() => pick(shown, false)} />}
    </>
  );
}
