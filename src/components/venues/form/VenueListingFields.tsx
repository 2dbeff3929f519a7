import { useState, type ReactNode } from 'react';
import {
  Controller,
  useController,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findCity } from '../../../../domain/map/cities';
import type { VenueListing } from '../../../../domain/venues/schemas';
import { VENUE_KINDS } from '../../../../domain/venues/types';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { CityPickerSheet } from '../../map/CityPickerSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/SelectField';
import { VENUE_KIND_ICONS } from '../venueIcons';
import { VenueDetailField } from './VenueDetailField';

const DETAIL_FIELDS = [
  'attributes',
  'brewMethods',
  'openingHours',
  'website',
  'phone',
] as const;

/** Every field of a `VenueListing` except its position. Needs a `FormProvider` with those values. */
export function VenueListingFields({ nameNotice }: { nameNotice?: ReactNode }) {
  const { t } = useTranslation('venues');
  const { formatCity } = useFormatters();
  const getValidationMessage = useValidationMessage();
  const { control } = useFormContext<VenueListing>();
  const position = useWatch({ control, name: 'position' });
  const city = useController({ control, name: 'citySlug' });
  const selectedCity = findCity(city.field.value);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const kindOptions = VENUE_KINDS.map(value => ({
    value,
    label: t(`kinds.${value}`),
    icon: VENUE_KIND_ICONS[value],
  }));

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t('fields.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <VenueDetailField name="name" />
      {nameNotice}
      <VenueDetailField name="address" />
      <SelectField
        label={t('fields.city')}
        placeholder={t('suggest.chooseCity')}
        value={selectedCity && formatCity(selectedCity)}
        error={getValidationMessage(city.fieldState.error, t('fields.city'))}
        onPress={() => setIsCityPickerOpen(true)}
      />
      <SectionHeader title={t('goodToKnow')} detail={t('optional')} />
      {DETAIL_FIELDS.map(name => (
        <VenueDetailField key={name} name={name} />
      ))}
      {isCityPickerOpen && (
        <CityPickerSheet
          position={position}
          onSelect={({ slug }) => city.field.onChange(slug)}
          onClose={() => setIsCityPickerOpen(false)}
        />
      )}
    </>
  );
}
