import { compact } from 'es-toolkit';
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
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';
import { ReasonButton } from './ReasonButton';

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
      <AppText variant="bodyLarge" selectable>
        {claim.message}
      </AppText>
      <Card tone="neutral" padding="md" gap="xs">
        <AppText variant="labelLarge" selectable>
          {claim.contact}
        </AppText>
        {compact([venue.website, venue.phone]).map(contact => (
          <AppText key={contact} variant="bodySmall" isMuted selectable>
            {t('claims.listedContact', { contact })}
          </AppText>
        ))}
      </Card>
      {claim.status === 'pending' ? (
        <>
          {venue.ownerIds.length > 0 && (
            <Banner
              tone="secondary"
              icon={Info}
              message={t('claims.hasOwner')}
            />
          )}
          <ButtonRow>
            <ReasonButton
              label={t('reject')}
              subject={subject}
              onSubmit={rejectClaim}
            />
            <Button
              size="small"
              label={t('claims.approve')}
              isBusy={approveAction.isRunning}
              onPress={approveAction.run}
            />
          </ButtonRow>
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
