import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { User } from '../../../domain/auth/types';
import type {
  Venue,
  VenueChange,
  VenueEdit,
} from '../../../domain/venues/types';
import { isChangeRedundant } from '../../../domain/venues/venueEdits';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useAction } from '../useAction';

/** Queues a suggested change to `venue` and returns to its screen. A guest signs in first. */
export function useSuggestChange(venue: Venue, hasUnsavedInput: boolean) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const enqueueWrite = useEnqueueWrite();
  const { allowLeaving } = useDiscardGuard(hasUnsavedInput);

  const sendAction = useAction(
    async (user: User, change: VenueChange) => {
      const edit: Omit<VenueEdit, 'id'> = {
        ...change,
        venueId: venue.id,
        venueName: venue.name,
        userId: user.id,
        status: 'pending',
        rejectionReason: null,
        createdAt: Date.now(),
      };
      await enqueueWrite({
        collection: 'venueEdits',
        documentId: createUuid(),
        operation: 'set',
        fields: edit,
        serverTimeFields: ['createdAt'],
        summary: {
          title: t('edit.writeTitle', { name: venue.name }),
          text: typeof change.value === 'string' ? change.value : undefined,
        },
      });
      allowLeaving();
      navigation.dispatch(StackActions.popTo('Venue', { venueId: venue.id }));
      showSnackbar({
        message: t('suggest.sent'),
        action: {
          label: t('suggestions.title'),
          onPress: () => navigation.navigate('Suggestions'),
        },
      });
    },
    { isErrorInline: true },
  );
  const sendAsUser = useRequireSignIn(sendAction.run);

  function suggestChange(change: VenueChange): void {
    if (isChangeRedundant(venue, change)) {
      showSnackbar({ message: t('edit.unchanged') });
    } else {
      sendAsUser(change);
    }
  }

  return {
    suggestChange,
    isSending: sendAction.isRunning,
    errorMessage: sendAction.errorMessage,
  };
}
