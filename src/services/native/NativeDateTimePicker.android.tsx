import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import { useServices } from '../../context/ServicesContext';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Uses the imperative API, because the library's component resets its dialog on each render. */
export function NativeDateTimePicker({
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { crashReporter } = useServices();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError(error) {
        crashReporter.reportError(error);
        onCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
