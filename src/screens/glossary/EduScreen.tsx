import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ArticleCarousel } from '../../components/glossary/ArticleCarousel';
import { CategoryTiles } from '../../components/glossary/CategoryTiles';
import { EditTermButton } from '../../components/glossary/EditTermButton';
import { EntryListItem } from '../../components/glossary/EntryListItem';
import { EmptyState } from '../../components/ui/EmptyState';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Stack } from '../../components/ui/Stack';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { useGlossaryBrowser } from '../../hooks/glossary/useGlossaryBrowser';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function EduScreen() {
  const { t } = useTranslation(['glossary', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const contentInsets = useScreenContentInsets();
  const {
    query,
    setQuery,
    category,
    setCategory,
    isSearching,
    results,
    articles,
    pullToRefresh,
  } = useGlossaryBrowser();
  const openEntry = (slug: string) =>
    navigation.navigate('GlossaryTerm', { slug });

  const overview = (
    <Stack style={styles.overview}>
      <CategoryTiles value={category} onChange={setCategory} />
      {articles.length > 0 && (
        <>
          <SectionHeader title={t('articles')} />
          <ArticleCarousel articles={articles} onSelect={openEntry} />
        </>
      )}
      <SectionHeader
        title={category ? t(`categories.${category}`) : t('common:all')}
        detail={t('entryCount', { count: results.length })}
      />
    </Stack>
  );

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('title')} actions={<EditTermButton />} />}
    >
      <Stack hasGutter>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('searchPlaceholder')}
        />
      </Stack>
      <VirtualList
        data={results}
        keyExtractor={entry => entry.slug}
        renderItem={({ item }) => (
          <EntryListItem entry={item} onPress={() => openEntry(item.slug)} />
        )}
        ListHeaderComponent={isSearching ? null : overview}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common:noResults')}
            message={t('noResults')}
            action={{ label: t('browse'), onPress: () => setQuery('') }}
          />
        }
        refreshControl={
          <PullToRefresh
            refreshing={pullToRefresh.isRefreshing}
            onRefresh={pullToRefresh.onRefresh}
          />
        }
        contentContainerStyle={contentInsets}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  overview: { paddingBottom: spacing.sm },
}));
