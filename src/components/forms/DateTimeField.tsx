import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { Field, type FieldProps } from '../ui/Field';
import { Row } from '../ui/Row';
import { SelectField } from '../ui/SelectField';

type Part = DateTimePickerProps['mode'];

const PART_ICONS = { date: CalendarDays, time: Clock };
/** In points, at the default text size. */
const MIN_PART_WIDTHS = { date: 180, time: 155 };

/** Times are epoch milliseconds. */
interface DateTimeFieldProps extends FieldProps {
  mode: Part | 'dateTime';
  value: number;
  onChange: (value: number) => void;
  /** An IANA name. Defaults to the device's time zone. */
  timeZone?: string;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  timeZone,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation('dateTime');
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [openPart, setOpenPart] = useState<Part | null>(null);
  const { label } = fieldProps;
  const parts: Part[] = mode === 'dateTime' ? ['date', 'time'] : [mode];

  function handleConfirm(date: Date) {
    setOpenPart(null);
    onChange(date.getTime());
  }

  return (
    <Field {...fieldProps}>
      <Row isWrapping>
        {parts.map(part => (
          <View
            key={part}
            style={[
              styles.part,
              { flexBasis: MIN_PART_WIDTHS[part] * fontScale },
            ]}
          >
            <SelectField
              isLabelHidden
              label={mode === 'dateTime' ? t(part, { label }) : label}
              icon={PART_ICONS[part]}
              value={
                part === 'date'
                  ? formatDate(value, { weekday: 'short', timeZone })
                  : formatTime(value, timeZone)
              }
              onPress={() => setOpenPart(part)}
            />
          </View>
        ))}
      </Row>
      {openPart && (
        <DateTimePicker
          key={openPart}
          mode={openPart}
          title={label}
          value={new Date(value)}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onCancel={() => setOpenPart(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
