import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ColorRole } from '../../theme/colors';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { getProgressAccessibility } from './progressTrack';
import { Row } from './Row';

interface StepProgressProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  /** How far the current segment is filled, from 0 to 1. */
  stepProgress?: number;
  color?: ColorRole;
  /** Shows "1 of 6" after the segments. */
  hasLabel?: boolean;
}

export function StepProgress({
  stepIndex,
  stepCount,
  stepProgress = 1,
  color = 'accent',
  hasLabel = true,
}: StepProgressProps) {
  const { t } = useTranslation('common');
  const label = t('stepProgress', { step: stepIndex + 1, stepCount });

  return (
    <Row
      gap="md"
      {...getProgressAccessibility((stepIndex + 1) / stepCount, label)}
    >
      <Row gap="xs" isExpanded>
        {range(stepCount).map(index => (
          <ProgressBar
            key={index}
            progress={stepIndex + stepProgress - index}
            color={color}
            height={6}
            isExpanded
          />
        ))}
      </Row>
      {hasLabel && (
        <AppText variant="labelLarge" isMuted>
          {label}
        </AppText>
      )}
    </Row>
  );
}
