import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countVenuesByOffering } from '../../../domain/map/countVenuesByOffering';
import type { VenueFilter } from '../../../domain/map/venueFilter';
import type { Venue } from '../../../domain/venues/types';
import { useCatalogBeans } from '../../hooks/beans/useCatalogBeans';
import { BeanArtwork } from '../beans/BeanArtwork';
import { FilterOptionField } from './FilterOptionField';

interface BarFilterFieldsProps {
  visibleVenues: Venue[];
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}

/** The map's roaster and bean filters. */
export function BarFilterFields({
  visibleVenues,
  filter,
  onChange,
}: BarFilterFieldsProps) {
  const { t } = useTranslation(['map', 'venues']);
  const beans = useCatalogBeans();

  const { roasterOptions, beanOptions } = useMemo(() => {
    const { countsByBeanId, countsByRoasterName } = countVenuesByOffering(
      visibleVenues,
      beans,
    );
    return {
      roasterOptions: [...countsByRoasterName]
        .sort(([name], [otherName]) => name.localeCompare(otherName))
        .map(([name, venueCount]) => ({
          value: name,
          label: name,
          venueCount,
        })),
      beanOptions: beans.map(bean => ({
        value: bean.id,
        label: bean.name,
        subtitle: bean.roasterName,
        leading: <BeanArtwork bean={bean} width={34} />,
        venueCount: countsByBeanId.get(bean.id) ?? 0,
      })),
    };
  }, [beans, visibleVenues]);

  return (
    <>
      <FilterOptionField
        label={t('venues:kinds.roaster')}
        anyLabel={t('filters.anyRoaster')}
        options={roasterOptions}
        value={filter.roasterName}
        onChange={roasterName => onChange({ ...filter, roasterName })}
      />
      <FilterOptionField
        label={t('filters.bean')}
        anyLabel={t('filters.anyBean')}
        options={beanOptions}
        value={filter.beanId}
        onChange={beanId => onChange({ ...filter, beanId })}
      />
    </>
  );
}
