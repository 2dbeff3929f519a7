import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NumberedAttempt } from '../../../domain/dialIn/types';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useShotLabels } from '../../hooks/dialIn/useShotLabels';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { TASTE_TONES } from './tasteTones';

interface ShotRowProps {
  attempt: Overlaid<NumberedAttempt>;
  onDelete: (attempt: NumberedAttempt) => void;
}

export function ShotRow({ attempt, onDelete }: ShotRowProps) {
  const { t } = useTranslation('dialIn');
  const { shotNumber } = attempt;
  const { formatRelativeTime } = useFormatters();
  const { formatAmounts } = useShotLabels();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { solid, onSolid } = useAppTheme().tones[TASTE_TONES[attempt.taste]];

  return (
    <Row gap="md" style={[styles.row, shotNumber > 1 && styles.separator]}>
      <View style={[styles.marker, { backgroundColor: solid }]}>
        <AppText variant="labelMedium" style={{ color: onSolid }}>
          {shotNumber}
        </AppText>
      </View>
      <Stack gap="xxs" isExpanded>
        <AppText variant="labelLarge">{formatAmounts(attempt)}</AppText>
        <Row isWrapping style={styles.details}>
          <AppText variant="labelMedium" style={{ color: solid }}>
            {joinDetails(
              t(`tastes.${attempt.taste}`),
              attempt.grindSetting &&
                t('grind', { setting: attempt.grindSetting }),
            )}
          </AppText>
          <AppText variant="bodySmall" isMuted>
            {formatRelativeTime(attempt.createdAt)}
          </AppText>
        </Row>
      </Stack>
      {attempt.isPending && !isOnline && <PendingMark isCompact />}
      <IconButton
        icon={Trash}
        label={t('deleteShot', { number: shotNumber })}
        variant="text"
        size={32}
        onPress={() => onDelete(attempt)}
        style={styles.deleteButton}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { paddingVertical: spacing.md },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  marker: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  details: { rowGap: 0 },
  deleteButton: { marginHorizontal: -spacing.sm },
}));
