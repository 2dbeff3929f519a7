import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipeBrowserList } from '../../components/recipes/RecipeBrowserList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Stack } from '../../components/ui/Stack';
import {
  RECIPE_VIEWS,
  useRecipeBrowser,
} from '../../hooks/recipes/useRecipeBrowser';
import type { ScreenProps } from '../../navigation/types';

export function RecipesScreen({ route }: ScreenProps<'Recipes'>) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  // A deep link can carry any text as the view.
  const [view, setView] = useState(
    RECIPE_VIEWS.find(candidate => candidate === route.params?.view) ??
      'discover',
  );
  const browser = useRecipeBrowser(view);

  return (
    <Screen
      layout="list"
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <IconButton
              icon={Plus}
              label={t('newRecipe')}
              variant="filled"
              onPress={() => navigation.navigate('RecipeEditor')}
            />
          }
        />
      }
    >
      <Stack hasGutter>
        <SegmentedControl
          options={RECIPE_VIEWS.map(value => ({
            value,
            label: t(`views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        <SearchField
          value={browser.searchText}
          onChangeText={browser.setSearchText}
          placeholder={t('list.search')}
        />
      </Stack>
      <RecipeBrowserList key={view} browser={browser} />
    </Screen>
  );
}
