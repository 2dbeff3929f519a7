import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { RecipeFilterName } from '../../../domain/recipes/filterRecipes';
import {
  STORED_AUTHOR_TYPES,
  type AuthorType,
} from '../../../domain/recipes/types';
import type { RecipeBrowser } from '../../hooks/recipes/useRecipeBrowser';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { PickerChip } from '../ui/PickerChip';
import { AUTHOR_TYPE_ICONS } from './recipeIcons';

const FILTER_NAMES: RecipeFilterName[] = ['gear', 'grinder', 'taste'];
const AUTHOR_TYPES: AuthorType[] = [...STORED_AUTHOR_TYPES, 'starter'];

export function RecipeFilterChips({ browser }: { browser: RecipeBrowser }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { availableCriteria, activeCriteria, authorType } = browser;

  function openFilterSetup(filterName: RecipeFilterName): void {
    if (filterName === 'taste') {
      navigation.navigate('TasteProfile');
    } else {
      navigation.navigate('Gear');
    }
  }

  function renderFilterChip(filterName: RecipeFilterName) {
    const label = t(`filters.${filterName}`);
    const isActive = activeCriteria[filterName] !== null;
    return availableCriteria[filterName] === null ? (
      <Chip
        key={filterName}
        label={label}
        icon={Plus}
        accessibilityLabel={t('filters.setUp', { filter: label })}
        onPress={() => openFilterSetup(filterName)}
      />
    ) : (
      <Chip
        key={filterName}
        label={label}
        isSelected={isActive}
        onPress={() => browser.toggleFilter(filterName)}
      />
    );
  }

  return (
    <ChipRow>
      {FILTER_NAMES.map(renderFilterChip)}
      <PickerChip
        title={t('filters.author')}
        options={[
          { value: null, label: t('filters.allAuthors') },
          ...AUTHOR_TYPES.map(value => ({
            value,
            label: t(`authorTypes.${value}`),
            icon: AUTHOR_TYPE_ICONS[value],
          })),
        ]}
        value={authorType}
        isHighlighted={authorType !== null}
        onSelect={browser.setAuthorType}
      />
      {availableCriteria.gear && (
        <Chip
          label={t('filters.editGear')}
          icon={Pencil}
          onPress={() => openFilterSetup('gear')}
        />
      )}
    </ChipRow>
  );
}
