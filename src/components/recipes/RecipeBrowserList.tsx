import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../../domain/recipes/types';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import type { RecipeBrowser } from '../../hooks/recipes/useRecipeBrowser';
import { SPACING } from '../../theme/metrics';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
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
  const recipes = resource.data ?? [];
  const isSearching = browser.searchText !== '';
  // Above the bundled recipes, where the feed will appear; below search results, so that typing does not move them.
  const skeleton = browser.isIncomplete && recipes.length > 0 && (
    <ListSkeleton rowCount={2} />
  );

  return (
    <VirtualList
      data={recipes}
      renderItem={renderRecipe}
      keyExtractor={recipe => recipe.id}
      // Fetched recipes rank above the bundled ones, and would otherwise arrive scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      ListHeaderComponent={
        <Stack style={styles.row}>
          {resource.data && <ReadErrorBanner resource={resource} />}
          {browser.view === 'discover' && (
            <>
              <RecipeFilterChips browser={browser} />
              {!isSearching && <GearPrompt />}
              {!isSearching && skeleton}
            </>
          )}
        </Stack>
      }
      ListEmptyComponent={<EmptyRecipeList browser={browser} />}
      ListFooterComponent={
        <>
          {isSearching && skeleton}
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
