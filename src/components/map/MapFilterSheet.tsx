import { useTranslation } from 'react-i18next';
import {
  EMPTY_VENUE_FILTER,
  type VenueFilter,
} from '../../../domain/map/venueFilter';
import type { MapVenues } from '../../hooks/map/useMapVenues';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { BrewMethodChips } from '../venues/BrewMethodChips';
import { BarFilterFields } from './BarFilterFields';
import { QuickFilterChips } from './QuickFilterChips';

interface MapFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  venues: MapVenues;
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}

export function MapFilterSheet({
  isOpen,
  onClose,
  venues,
  filter,
  onChange,
}: MapFilterSheetProps) {
  const { t } = useTranslation(['map', 'common']);
  const submitLabel =
    venues.status === 'venues'
      ? t('filters.show', { count: venues.matchingVenues.length })
      : t('common:done');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('common:filters')}
      gap="lg"
      action={{
        label: t('common:reset'),
        onPress: () => onChange(EMPTY_VENUE_FILTER),
      }}
      footer={<Button label={submitLabel} onPress={onClose} />}
    >
      <ChipRow isWrapping>
        <QuickFilterChips filter={filter} onChange={onChange} />
      </ChipRow>
      <BrewMethodChips
        value={filter.brewMethods}
        onChange={brewMethods => onChange({ ...filter, brewMethods })}
      />
      <BarFilterFields
        visibleVenues={venues.visibleVenues}
        filter={filter}
        onChange={onChange}
      />
    </Sheet>
  );
}
