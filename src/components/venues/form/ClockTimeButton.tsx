import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import {
  convertClockTimeToUtc,
  useOpeningHoursText,
} from '../../../hooks/venues/useOpeningHoursText';
import { joinDetails } from '../../../utils/joinDetails';
import { Chip } from '../../ui/Chip';

interface ClockTimeButtonProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function ClockTimeButton({
  label,
  value,
  onChange,
}: ClockTimeButtonProps) {
  const { DateTimePicker } = useServices();
  const { formatClockTime } = useOpeningHoursText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    onChange(date.toISOString().slice(11, 16));
  }

  return (
    <View style={styles.button}>
      <Chip
        label={formatClockTime(value)}
        accessibilityLabel={joinDetails(label, formatClockTime(value))}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          timeZone="UTC"
          value={new Date(convertClockTimeToUtc(value))}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 72 } });
