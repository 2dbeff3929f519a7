import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { getLocaleTag } from '../../i18n/deviceLocale';
import { useAppTheme } from '../../theme/useAppTheme';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Shows iOS's picker view in a sheet. Android resolves to `NativeDateTimePicker.android.tsx`. */
export function NativeDateTimePicker({
  mode,
  title,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation('common');
  const { colors, isDark } = useAppTheme();
  const language = useLanguage();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('done')} onPress={() => onConfirm(selectedValue)} />
      }
    >
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        timeZoneName={timeZone}
        locale={getLocaleTag(language)}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
