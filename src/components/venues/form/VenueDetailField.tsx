import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  VENUE_ATTRIBUTES,
  type VenueDetails,
} from '../../../../domain/venues/types';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import type { VenueFormValues } from '../../../hooks/venues/venueFormValues';
import { FormTextField } from '../../forms/FormTextField';
import { Field } from '../../ui/Field';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { BrewMethodChips } from '../BrewMethodChips';
import { VENUE_ATTRIBUTE_ICONS } from '../venueIcons';
import { OpeningHoursEditor } from './OpeningHoursEditor';

const TEXT_FIELD_PROPS = {
  name: { autoCapitalize: 'words' },
  address: { autoCapitalize: 'words', autoComplete: 'off' },
  website: { autoCapitalize: 'none', autoCorrect: false, keyboardType: 'url' },
  phone: { autoComplete: 'off', keyboardType: 'phone-pad' },
} as const;

/** The control for one field of `VenueDetails`. Needs a `FormProvider` with `VenueFormValues`. */
export function VenueDetailField({ name }: { name: keyof VenueDetails }) {
  const { t } = useTranslation('venues');
  const { control } = useFormContext<VenueFormValues>();
  const getValidationMessage = useValidationMessage();
  const label = t(`fields.${name}`);

  switch (name) {
    case 'openingHours':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <OpeningHoursEditor
              value={field.value}
              onChange={field.onChange}
              error={getValidationMessage(fieldState.error, label)}
            />
          )}
        />
      );
    case 'brewMethods':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field }) => (
            <BrewMethodChips value={field.value} onChange={field.onChange} />
          )}
        />
      );
    case 'attributes':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field: { value, onChange } }) => (
            <Field label={label}>
              <ListGroup>
                {VENUE_ATTRIBUTES.map(attribute => (
                  <SwitchRow
                    key={attribute}
                    icon={VENUE_ATTRIBUTE_ICONS[attribute]}
                    title={t(`attributes.${attribute}`)}
                    value={value[attribute]}
                    onChange={isOn => onChange({ ...value, [attribute]: isOn })}
                  />
                ))}
              </ListGroup>
            </Field>
          )}
        />
      );
    case 'website':
    case 'phone':
      return (
        <FormTextField
          control={control}
          name={name}
          label={label}
          placeholder={t('optional')}
          {...TEXT_FIELD_PROPS[name]}
        />
      );
    default:
      return (
        <FormTextField
          control={control}
          name={name}
          label={label}
          {...TEXT_FIELD_PROPS[name]}
        />
      );
  }
}
