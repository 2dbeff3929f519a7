import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import {
  buildClaim,
  claimDetailsSchema,
  type ClaimDetails,
} from '../../../domain/business/claims';
import type { Venue } from '../../../domain/venues/types';
import { useAccountContact } from '../auth/useAccountContact';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';

export function useClaimForm(venue: Venue, user: User) {
  const { t } = useTranslation(['business', 'venues']);
  const enqueueWrite = useEnqueueWrite();
  const contact = useAccountContact() ?? '';
  const form = useSchemaForm(claimDetailsSchema, {
    claimantName: user.displayName,
    contact,
    message: '',
  });

  function submitClaim(details: ClaimDetails): Promise<void> {
    const claim = buildClaim(user.id, venue.id, details);
    return enqueueWrite({
      collection: 'ownerClaims',
      documentId: claim.id,
      operation: 'set',
      fields: claim,
      serverTimeFields: ['createdAt'],
      summary: {
        title: t('claim.writeTitle', { name: venue.name }),
        text: details.message,
      },
    });
  }

  const submission = useFormSubmission(form, submitClaim, {
    successMessage: t('venues:suggest.sent'),
  });

  return { control: form.control, submission };
}
