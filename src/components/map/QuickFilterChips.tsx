import { xor } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { VenueFilter } from '../../../domain/map/venueFilter';
import { VENUE_ATTRIBUTES } from '../../../domain/venues/types';
import { Chip } from '../ui/Chip';
import { VENUE_ATTRIBUTE_ICONS } from '../venues/venueIcons';

interface QuickFilterChipsProps {
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
  isFloating?: boolean;
}

export function QuickFilterChips({
  filter,
  onChange,
  isFloating,
}: QuickFilterChipsProps) {
  const { t } = useTranslation('map');
  return (
    <>
      <Chip
        isFloating={isFloating}
        icon={Clock}
        label={t('filters.openNow')}
        isSelected={filter.isOpenNow}
        onPress={() => onChange({ ...filter, isOpenNow: !filter.isOpenNow })}
      />
      {VENUE_ATTRIBUTES.map(attribute => (
        <Chip
          key={attribute}
          isFloating={isFloating}
          icon={VENUE_ATTRIBUTE_ICONS[attribute]}
          label={t(`filters.attributes.${attribute}`)}
          isSelected={filter.attributes.includes(attribute)}
          onPress={() =>
            onChange({
              ...filter,
              attributes: xor(filter.attributes, [attribute]),
            })
          }
        />
      ))}
    </>
  );
}
