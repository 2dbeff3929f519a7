import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

export function CheckInProgress() {
  const { t } = useTranslation('checkIn');
  const { colors } = useAppTheme();

  return (
    <Stack gap="xl" align="center" justify="center" style={styles.progress}>
      <SkeletonGroup>
        <StateIllustration name="passport" />
      </SkeletonGroup>
      <Stack gap="sm" aria-live="polite">
        <AppText variant="headlineSmall" role="heading" align="center">
          {t('checkingIn')}
        </AppText>
        <AppText variant="bodyLarge" isMuted align="center">
          {t('checkingPosition')}
        </AppText>
      </Stack>
      <ActivityIndicator aria-hidden size="large" color={colors.secondary} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, paddingBottom: 72 },
});
