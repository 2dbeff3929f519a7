import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../../domain/recipes/types';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import type { RecipeBrowser } from '../../hooks/recipes/useRecipeBrowser';
import { SPACING } from '../../theme/metrics';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';
import { Button } from '../ui/Button';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PullToRefresh } from '../ui/PullToRefresh';
import { Stack } from '../ui/Stack';
import { useScreenContentInsets } from '../ui/useScreenContentInsets';
import { VirtualList } from '../ui/VirtualList';
import { EmptyRecipeList } from './EmptyRecipeList';
import { GearPrompt } from './GearPrompt';
import { RecipeFilterChips } from './RecipeFilterChips';
import { RecipeListItem } from './RecipeListItem';

function renderRecipe({ item }: { item: Recipe }) {
  return (
    <View style={styles.row}>
      <RecipeListItem recipe={item} />
    </View>
  );
}

export function RecipeBrowserList({ browser }: { browser: RecipeBrowser }) {
  const { t } = useTranslation('recipes');
  const { resource, loadMoreAction } = browser;
  const contentInsets = useScreenContentInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const recipes = resource.data ?? [];

  return (
    <VirtualList
      data={recipes}
      renderItem={renderRecipe}
      keyExtractor={recipe => recipe.id}
      contentContainerStyle={contentInsets}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      ListHeaderComponent={
        <Stack style={styles.row}>
          <OfflineBanner />
          {isOnline && resource.data && resource.errorReason && (
            <ErrorBanner
              message={getErrorMessage(resource.errorReason)}
              onRetry={resource.refresh}
            />
          )}
          {browser.view === 'discover' && (
            <>
              <RecipeFilterChips browser={browser} />
              {browser.searchText === '' && <GearPrompt />}
            </>
          )}
        </Stack>
      }
      ListEmptyComponent={<EmptyRecipeList browser={browser} />}
      ListFooterComponent={
        <>
          {browser.isIncomplete && recipes.length > 0 && (
            <ListSkeleton rowCount={2} />
          )}
          {loadMoreAction && (
            <Button
              label={t('list.showMore')}
              variant="outlined"
              isBusy={loadMoreAction.isRunning}
              onPress={loadMoreAction.run}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
