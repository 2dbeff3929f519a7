import { clamp, round } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

// Removes the floating-point error of fractional steps.
const DECIMAL_PRECISION = 3;

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  /** The formatted value with its unit. */
  valueText?: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

export function Stepper({
  label,
  value,
  valueText = String(value),
  onChange,
  min,
  max,
  step = 1,
}: StepperProps) {
  const { t } = useTranslation('common');

  function changeValue(delta: number) {
    onChange(clamp(round(value + delta, DECIMAL_PRECISION), min, max));
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <AppText
        variant="titleLarge"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56 } });
