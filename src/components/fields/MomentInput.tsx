import DateTimePicker from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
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

// The picker works in the device's local time. Parsing and formatting in local time avoids any zone conversion.
const parseLocalDay = (day: string) => new Date(`${day}T12:00:00`);
const parseLocalTime = (time: string) => new Date(`2000-01-01T${time}:00`);
const formatLocalIso = (date: Date) => new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();

export function MomentInput({ mode, label, value, onChange, isRefused, min, max }: MomentProps) {
  const styles = useFieldStyles();
  const { t, show, language } = useWords('common');
  // Null while the picker is closed.
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const parseValue = isDate ? parseLocalDay : parseLocalTime;
  const formatValue = isDate ? show.day : show.time;
  const valueText = value ? formatValue(value) : t('choose');

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(value ? parseValue(value) : new Date());
  }
  const closePicker = () => setPickerDate(null);
  function confirmDate(date: Date) {
    closePicker();
    onChange(isDate ? formatLocalIso(date).slice(0, 10) : formatLocalIso(date).slice(11, 16));
  }
  const pickerProps = {
    mode,
    minimumDate: min ? parseLocalDay(min) : undefined,
    maximumDate: max ? parseLocalDay(max) : undefined,
  };

  return (
    <>
      <Touch
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[styles.box, isRefused && styles.refused]}
      >
        <Text grow ink={value ? 'text' : 'muted'}>
          {valueText}
        </Text>
        <Glyph icon={isDate ? CalendarDays : Clock} />
      </Touch>
      {pickerDate && Platform.OS === 'android' && (
        <DateTimePicker
          {...pickerProps}
          value={pickerDate}
          is24Hour
          onValueChange={(_event, date) => confirmDate(date)}
          onDismiss={closePicker}
        />
      )}
      {/* The iOS spinner is an inline view that is wider than a half-width field. */}
      {pickerDate && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={closePicker}
          footer={<Button label={t('done')} onPress={() => confirmDate(pickerDate)} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={pickerDate}
            display="spinner"
            locale={language}
            onValueChange={(_event, date) => setPickerDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
