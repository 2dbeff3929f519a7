import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoProfileState } from '../../components/matching/NoProfileState';
import { RatingRow } from '../../components/matching/RatingRow';
import { TasteProfileHeader } from '../../components/matching/TasteProfileHeader';
import { TasteProfileSkeleton } from '../../components/matching/TasteProfileSkeleton';
import { ResourceView } from '../../components/shell/ResourceView';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useBeanRatings } from '../../hooks/matching/useBeanRatings';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { SPACING } from '../../theme/metrics';

export function TasteProfileScreen() {
  const { t } = useTranslation('matching');
  const { resource } = useTasteProfile();
  const ratings = useBeanRatings();
  const contentInsets = useScreenContentInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);
  const header = <ScreenHeader title={t('profile.title')} />;

  if (resource.data === null) {
    return (
      <Screen header={header}>
        <NoProfileState />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <ResourceView resource={resource} skeleton={<TasteProfileSkeleton />}>
        {profile => (
          <VirtualList
            data={ratings}
            keyExtractor={rating => rating.id}
            renderItem={({ item: rating }) => (
              <View style={styles.row}>
                <RatingRow rating={rating} />
              </View>
            )}
            ListHeaderComponent={
              profile && (
                <TasteProfileHeader
                  profile={profile}
                  ratingCount={ratings.length}
                />
              )
            }
            contentContainerStyle={contentInsets}
            refreshControl={
              <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md } });
