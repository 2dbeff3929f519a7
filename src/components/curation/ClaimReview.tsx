import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { OwnerClaim } from '../../../domain/business/claims';
import type { Venue } from '../../../domain/venues/types';
import { useClaimDecision } from '../../hooks/curation/useClaimDecision';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';
import { DecisionButtons } from './DecisionButtons';
import { ReasonButton } from './ReasonButton';
import { VenueContactLinks } from './VenueContactLinks';

/** A pending or approved claim with its decisions, for use inside a card. */
export function ClaimReview({
  claim,
  venue,
}: {
  claim: OwnerClaim;
  venue: Venue;
}) {
  const { t } = useTranslation('curation');
  const { formatRelativeTime } = useFormatters();
  const { approveAction, rejectClaim, revokeClaim } = useClaimDecision(claim);
  const subject = joinDetails(claim.claimantName, venue.name);

  return (
    <>
      <Row gap="md">
        <Avatar name={claim.claimantName} userId={claim.userId} />
        <TitleBlock
          title={claim.claimantName}
          subtitle={formatRelativeTime(claim.createdAt)}
        />
      </Row>
      <Card tone="neutral" padding="md" gap="sm">
        <AppText variant="bodyLarge" selectable>
          {claim.message}
        </AppText>
        <AppText variant="labelLarge" selectable>
          {claim.contact}
        </AppText>
      </Card>
      {claim.status === 'pending' ? (
        <>
          <VenueContactLinks venue={venue} />
          {venue.ownerIds.length > 0 && (
            <Banner
              tone="secondary"
              icon={Info}
              message={t('claims.hasOwner')}
            />
          )}
          <DecisionButtons
            subject={subject}
            acceptLabel={t('claims.approve')}
            acceptAction={approveAction}
            onReject={rejectClaim}
          />
        </>
      ) : (
        <ReasonButton
          label={t('claims.revoke')}
          subject={subject}
          onSubmit={revokeClaim}
        />
      )}
    </>
  );
}
