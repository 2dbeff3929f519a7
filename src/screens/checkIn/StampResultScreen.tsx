import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { CheckInResult } from '../../../domain/checkIn/types';
import { PhotoUploadStatus } from '../../components/checkIn/PhotoUploadStatus';
import { RewardCard } from '../../components/checkIn/RewardCard';
import {
  LANDING_TIME_MS,
  StampLanding,
} from '../../components/checkIn/StampLanding';
import { StampShareCard } from '../../components/passport/StampShareCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useShareStamp } from '../../hooks/passport/useShareStamp';
import type { ScreenProps } from '../../navigation/types';

const REWARD_DELAY_MS = LANDING_TIME_MS + 250;

function getOutcome({ visit, isNewVisit }: CheckInResult) {
  if (!isNewVisit) {
    return 'rated';
  }
  if (!visit.isCounted) {
    return 'repeat';
  }
  return visit.hasCreatedStamp ? 'newCity' : 'knownCity';
}

export function StampResultScreen({ route }: ScreenProps<'StampResult'>) {
  const { t } = useTranslation(['checkIn', 'passport', 'common']);
  const { formatCity } = useFormatters();
  const navigation = useNavigation();
  const { cardRef, shareStamp, isSharing } = useShareStamp();
  const { result, photo } = route.params;
  const { visit, stamp, visitIdToRate } = result;

  return (
    <Screen
      header={<ScreenHeader navigationIcon="close" />}
      footer={
        <>
          {visitIdToRate ? (
            <Button
              label={t('result.rate')}
              onPress={() =>
                navigation.navigate('RateVisit', {
                  venueId: visit.venueId,
                  visitId: visitIdToRate,
                })
              }
            />
          ) : (
            <Button label={t('common:done')} onPress={navigation.goBack} />
          )}
          <Button
            variant="tonal"
            icon={Share}
            label={t('passport:share.action')}
            isBusy={isSharing}
            onPress={() => shareStamp(stamp)}
          />
        </>
      }
    >
      {photo && (
        <PhotoUploadStatus
          key={`${visit.id}-photo`}
          visitId={visit.id}
          photo={photo}
        />
      )}
      <Stack key={visit.id} gap="xl" justify="center" style={styles.content}>
        <StampLanding earnedStamp={result} />
        <Animated.View entering={FadeInDown.delay(LANDING_TIME_MS)}>
          <Stack gap="sm" aria-live="polite">
            <AppText variant="headlineLarge" role="heading" align="center">
              {t(`result.titles.${getOutcome(result)}`, {
                city: formatCity(stamp),
              })}
            </AppText>
            <AppText variant="bodyLarge" isMuted align="center">
              {t(result.isNewVisit ? 'result.checkedIn' : 'result.rated', {
                venueName: visit.venueName,
              })}
            </AppText>
          </Stack>
        </Animated.View>
        <Animated.View entering={FadeInDown.delay(REWARD_DELAY_MS)}>
          <RewardCard result={result} />
        </Animated.View>
      </Stack>
      <StampShareCard ref={cardRef} earnedStamp={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
