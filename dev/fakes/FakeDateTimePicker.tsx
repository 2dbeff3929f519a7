import { TZDate } from '@date-fns/tz';
import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { StyleSheet, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text input that confirms as soon as it holds a complete `yyyy-MM-dd` or `HH:mm` value. */
export function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const zonedValue = new TZDate(value, timeZone);
  const parts = {
    date: format(zonedValue, PATTERNS.date),
    time: format(zonedValue, PATTERNS.time),
  };

  function handleChangeText(text: string) {
    const dateAndTime =
      mode === 'date' ? `${text} ${parts.time}` : `${parts.date} ${text}`;
    const parsedValue = parse(
      dateAndTime,
      `${PATTERNS.date} ${PATTERNS.time}`,
      zonedValue,
    );
    if (text.length === PATTERNS[mode].length && isValid(parsedValue)) {
      const start = minimumDate ?? new Date(0);
      const end = maximumDate ?? new Date('9999-12-31');
      onConfirm(clamp(new Date(parsedValue.getTime()), { start, end }));
    }
  }

  return (
    <TextInput
      autoFocus
      accessibilityLabel="Date and time picker"
      defaultValue={parts[mode]}
      onChangeText={handleChangeText}
      onBlur={onCancel}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 12, borderWidth: 1, backgroundColor: 'white' },
});
