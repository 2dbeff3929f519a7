import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { listEligibleCities } from '../../../domain/map/cities';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { EMPTY_VENUE_DETAILS } from '../../../domain/venues/buildVenue';
import {
  venueListingSchema,
  type VenueListing,
} from '../../../domain/venues/schemas';
import type { VenueKind } from '../../../domain/venues/types';
import { submitVenue } from '../../api/venues';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useServerCall } from '../data/useServerCall';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';
import { useLikelyDuplicate } from './useLikelyDuplicate';
import { getVenueFormValues, type VenueFormValues } from './venueFormValues';

type SuggestionValues = VenueFormValues & {
  kind: VenueKind;
  citySlug: string;
  position: Coordinates | null;
};

function findLikelyCitySlug(position: Coordinates): string {
  return listEligibleCities(position)[0]?.slug ?? '';
}

export function useSuggestVenueForm() {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const sendVenue = useServerCall(submitVenue, ['venues']);
  const [venueId] = useState(() => createUuid());
  const defaultValues: SuggestionValues = {
    ...getVenueFormValues(EMPTY_VENUE_DETAILS),
    kind: 'cafe',
    citySlug: '',
    position: null,
  };
  const form = useSchemaForm(venueListingSchema, defaultValues);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const name = useWatch({ control: form.control, name: 'name' });
  const position = useWatch({ control: form.control, name: 'position' });
  const duplicate = useLikelyDuplicate(name, position);

  /** A city that the user chose stays selected until the pin moves closer to another city. */
  function setPosition(nextPosition: Coordinates): void {
    const citySlug = findLikelyCitySlug(nextPosition);
    if (!position || citySlug !== findLikelyCitySlug(position)) {
      form.setValue('citySlug', citySlug);
    }
    form.setValue('position', nextPosition);
  }

  async function confirmDuplicate(): Promise<boolean> {
    return (
      !duplicate ||
      requestConfirmation({
        title: t('suggest.duplicateTitle'),
        message: t('suggest.duplicateMessage', { name: duplicate.name }),
        confirmLabel: t('suggest.sendAnyway'),
      })
    );
  }

  const sendAction = useAction(
    async (listing: VenueListing) => {
      await sendVenue({ ...listing, venueId });
      allowLeaving();
      navigation.dispatch(StackActions.popTo('Suggestions'));
      showSnackbar({ message: t('suggest.sent') });
    },
    { isErrorInline: true },
  );
  const sendAsUser = useRequireSignIn((_user, listing: VenueListing) =>
    sendAction.run(listing),
  );

  const submitForm = form.handleSubmit(async listing => {
    if (await confirmDuplicate()) {
      sendAsUser(listing);
    }
  });

  return { form, position, setPosition, duplicate, submitForm, sendAction };
}
