import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuestionnaireInvitation } from '../../components/matching/QuestionnaireInvitation';
import { RatingRow } from '../../components/matching/RatingRow';
import { TasteProfileHeader } from '../../components/matching/TasteProfileHeader';
import { ResourceView } from '../../components/shell/ResourceView';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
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
  const { isOn, resource } = useTasteProfile();
  const ratings = useBeanRatings();
  const contentInsets = useScreenContentInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);

  return (
    <Screen layout="list" header={<ScreenHeader title={t('profile.title')} />}>
      <ResourceView resource={resource} skeleton={<DetailSkeleton hasGutter />}>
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
              profile ? (
                <TasteProfileHeader
                  profile={profile}
                  isOn={isOn}
                  ratingCount={ratings.length}
                />
              ) : (
                <QuestionnaireInvitation />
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
