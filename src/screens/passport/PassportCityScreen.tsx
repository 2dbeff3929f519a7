import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { CityOverview } from '../../components/passport/CityOverview';
import { PassportCitySkeleton } from '../../components/passport/PassportCitySkeleton';
import { StampShareCard } from '../../components/passport/StampShareCard';
import { VisitCard } from '../../components/passport/VisitCard';
import { GuestState } from '../../components/shell/GuestState';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { useUserId } from '../../hooks/auth/useUserId';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { usePassportCity } from '../../hooks/passport/usePassportCity';
import { useShareStamp } from '../../hooks/passport/useShareStamp';
import type { ScreenProps } from '../../navigation/types';

export function PassportCityScreen({ route }: ScreenProps<'PassportCity'>) {
  const { t } = useTranslation(['passport', 'checkIn', 'common']);
  const { formatCity } = useFormatters();
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const city = usePassportCity(route.params.citySlug);
  const { cardRef, shareStamp, isSharing } = useShareStamp();
  const { isRefreshing, onRefresh } = usePullToRefresh(city);
  const contentInsets = useScreenContentInsets();

  const passportHeader = <ScreenHeader title={t('common:tabs.Passport')} />;

  if (isGuest) {
    return (
      <Screen header={passportHeader}>
        <GuestState
          illustration="passport"
          title={t('invitation.guestTitle')}
          message={t('invitation.guestMessage')}
        />
      </Screen>
    );
  }

  if (!city.data) {
    return (
      <Screen
        header={passportHeader}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
      >
        <ResourceView resource={city} skeleton={<PassportCitySkeleton />}>
          {() => (
            <EmptyState
              illustration="passport"
              title={t('city.noStamp')}
              message={t('checkIn:guestMessage')}
              action={{
                label: t('checkIn:checkIn'),
                onPress: () => navigation.navigate('Scanner'),
              }}
            />
          )}
        </ResourceView>
      </Screen>
    );
  }
  const { earnedStamp, visits } = city.data;
  const shareButton = (
    <IconButton
      icon={Share}
      label={t('share.action')}
      isBusy={isSharing}
      onPress={() => shareStamp(earnedStamp.stamp)}
    />
  );
  return (
    <Screen
      layout="list"
      header={
        <ScreenHeader
          title={formatCity(earnedStamp.stamp)}
          actions={shareButton}
        />
      }
    >
      <VirtualList
        data={visits}
        keyExtractor={visit => visit.id}
        renderItem={({ item }) => <VisitCard visit={item} />}
        ListHeaderComponent={
          <Stack>
            <ReadErrorBanner resource={city} />
            <CityOverview {...city.data} />
          </Stack>
        }
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        contentContainerStyle={contentInsets}
      />
      <StampShareCard ref={cardRef} earnedStamp={earnedStamp} />
    </Screen>
  );
}
