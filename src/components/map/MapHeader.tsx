import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countActiveFilters,
  type VenueFilter,
} from '../../../domain/map/venueFilter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ProfileButton } from '../shell/ProfileButton';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { QuickFilterChips } from './QuickFilterChips';

interface MapHeaderProps {
  cityName: string | undefined;
  filter: VenueFilter;
  onChangeFilter: (filter: VenueFilter) => void;
  onOpenSheet: (sheet: 'search' | 'filters') => void;
  onHeightChange: (height: number) => void;
}

function MapHeaderView({
  cityName,
  filter,
  onChangeFilter,
  onOpenSheet,
  onHeightChange,
}: MapHeaderProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const filterCount = countActiveFilters(filter);

  return (
    <Stack
      hasGutter
      style={styles.header}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Row style={styles.searchBar}>
        <Touchable
          aria-label={t('common:search')}
          aria-valuetext={cityName}
          onPress={() => onOpenSheet('search')}
          style={styles.searchButton}
        >
          <Icon icon={Search} size={20} />
          <AppText
            variant={cityName ? 'titleMedium' : 'bodyLarge'}
            isMuted={!cityName}
            numberOfLines={1}
          >
            {cityName ?? t('search.placeholder')}
          </AppText>
        </Touchable>
        <ProfileButton size={40} />
      </Row>
      <ChipRow>
        <Chip
          isFloating
          icon={SlidersHorizontal}
          label={
            filterCount > 0
              ? t('common:activeFilters', { filterCount })
              : t('common:filters')
          }
          isSelected={filterCount > 0}
          onPress={() => onOpenSheet('filters')}
        />
        <QuickFilterChips
          isFloating
          filter={filter}
          onChange={onChangeFilter}
        />
      </ChipRow>
    </Stack>
  );
}

export const MapHeader = memo(MapHeaderView);

const useStyles = createThemedStyles(
  ({ colors, radius, shadows, spacing }) => ({
    header: {
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      pointerEvents: 'box-none',
    },
    searchBar: {
      paddingRight: 6,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceContainerLowest,
      boxShadow: shadows.control,
    },
    searchButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingLeft: spacing.lg,
    },
  }),
);
