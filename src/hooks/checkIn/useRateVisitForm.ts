import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { predictRatingAudience } from '../../../domain/checkIn/predictRatingAudience';
import {
  visitRatingSchema,
  type VisitRating,
} from '../../../domain/checkIn/schemas';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { sendVisitRating } from '../../api/checkIn';
import type { PickedImage } from '../../services/imagePicker';
import { VISITS } from '../../store/passport/collections';
import { isConnectionError } from '../../utils/errors';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useUserId } from '../auth/useUserId';
import { useServerCall } from '../data/useServerCall';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';
import { findCheckInFailure } from './useCheckInFailure';
import { useReplaceScreen } from './useReplaceScreen';
import { useSendCheckIn, VISIT_COLLECTIONS } from './useSendCheckIn';
import { useVisitBean } from './useVisitBean';

const EMPTY_RATING: VisitRating = { score: 0, highlights: [], comment: '' };

/** Rates the visit `visitId` or, without one, checks in at `venue` with the rating. */
export function useRateVisitForm(venue: Venue, visitId: string | undefined) {
  const userId = useUserId();
  const form = useSchemaForm(visitRatingSchema, EMPTY_RATING);
  const visitBean = useVisitBean(
    venue,
    useWatch({ control: form.control, name: 'score' }),
  );
  const visits = useSyncedCollection(VISITS).data ?? [];
  const [photo, setPhoto] = useState<PickedImage>();
  const [requestId] = useState(() => createUuid());
  const [isFailureDismissed, setIsFailureDismissed] = useState(false);
  const { allowLeaving } = useDiscardGuard(
    form.formState.isDirty || photo !== undefined,
  );
  const sendCheckIn = useSendCheckIn();
  const rateVisit = useServerCall(sendVisitRating, VISIT_COLLECTIONS);
  const replaceScreen = useReplaceScreen();

  const submission = useAction(
    form.handleSubmit(async rating => {
      const result = visitId
        ? await rateVisit({ requestId, visitId, rating })
        : await sendCheckIn({ requestId, venueId: venue.id, rating });
      await visitBean.saveRating();
      allowLeaving();
      replaceScreen('StampResult', { result, photo });
    }),
    { isErrorInline: true },
  );

  const submitRating = useRequireSignIn(() => {
    setIsFailureDismissed(false);
    submission.run();
  });

  const { errorReason, errorMessage } = submission;
  // Rating an earlier visit is not a check-in, so "Connect to check in" does not apply to it.
  const isCheckInFailure =
    errorReason !== undefined &&
    findCheckInFailure(errorReason) !== undefined &&
    !(visitId && isConnectionError({ reason: errorReason }));

  return {
    control: form.control,
    visitBean,
    photo,
    setPhoto,
    audience: predictRatingAudience({
      visits: visits.filter(visit => visit.venueId === venue.id),
      visitId,
      isOwner: isVenueOwner(venue, userId),
      now: Date.now(),
    }),
    scoreError: form.formState.errors.score,
    submitRating,
    isSubmitting: submission.isRunning,
    errorMessage: isCheckInFailure ? undefined : errorMessage,
    failureReason:
      isCheckInFailure && !isFailureDismissed ? errorReason : undefined,
    dismissFailure: () => setIsFailureDismissed(true),
  };
}
