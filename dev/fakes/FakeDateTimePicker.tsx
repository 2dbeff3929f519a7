import { TZDate } from '@date-fns/tz';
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
      onConfirm(new Date(parsedValue.getTime()));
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
