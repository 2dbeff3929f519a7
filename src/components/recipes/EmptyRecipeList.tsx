import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import type { RecipeBrowser } from '../../hooks/recipes/useRecipeBrowser';
import { GuestState } from '../shell/GuestState';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';

/** The guest, loading, error and empty states of the Recipes screen. */
export function EmptyRecipeList({ browser }: { browser: RecipeBrowser }) {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const { view } = browser;

  const noMatchState = (
    <EmptyState
      illustration="search"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={
        browser.hasFilters
          ? { label: t('common:clearFilters'), onPress: browser.clearFilters }
          : {
              label: t('common:clearSearch'),
              onPress: () => browser.setSearchText(''),
            }
      }
      isCompact
    />
  );
  if (view === 'discover') {
    return browser.isIncomplete ? <ListSkeleton /> : noMatchState;
  }

  const content = {
    illustration: view === 'own' ? 'recipes' : 'friends',
    title: t(`list.${view}Title`),
    message: t(`list.${view}Message`),
  } as const;
  const actions = {
    own: {
      label: t('newRecipe'),
      icon: Plus,
      onPress: () => navigation.navigate('RecipeEditor'),
    },
    shared: {
      label: t('list.addFriends'),
      icon: UserPlus,
      onPress: () => navigation.navigate('People', undefined, { pop: true }),
    },
  };
  if (isGuest) {
    return <GuestState {...content} />;
  }
  return (
    <ResourceView resource={browser.resource} skeleton={<ListSkeleton />}>
      {() =>
        browser.searchText === '' ? (
          <EmptyState {...content} action={actions[view]} />
        ) : (
          noMatchState
        )
      }
    </ResourceView>
  );
}
