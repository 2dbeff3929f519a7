import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import type { OwnerClaim } from '../../../domain/business/claims';
import { MAX_BODY_LENGTH } from '../../../domain/shared/limits';
import type { Venue } from '../../../domain/venues/types';
import { useClaimForm } from '../../hooks/business/useClaimForm';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { VenueThumbnail } from '../venues/VenueThumbnail';

interface ClaimFormProps {
  venue: Venue;
  user: User;
  /** A rejected or revoked claim, whose reason the form shows. */
  previousClaim: OwnerClaim | undefined;
}

export function ClaimForm({ venue, user, previousClaim }: ClaimFormProps) {
  const { t } = useTranslation('business');
  const { control, submission } = useClaimForm(venue, user);

  return (
    <FormScreen
      title={t('claim.title')}
      submitLabel={t('claim.send')}
      submission={submission}
    >
      <Card tone="primary" isHero padding="lg">
        <MediaBlock
          leading={<VenueThumbnail venue={venue} size={84} />}
          heading={<AppText variant="titleLarge">{venue.name}</AppText>}
        >
          <AppText>{t('claim.benefit')}</AppText>
        </MediaBlock>
      </Card>
      {!!previousClaim?.reason && (
        <Banner
          tone="secondary"
          icon={Info}
          message={t('claim.declined', { reason: previousClaim.reason })}
        />
      )}
      <FormTextField
        control={control}
        name="claimantName"
        label={t('claim.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('claim.contact')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('claim.message')}
        hint={t('claim.messageHint')}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <Banner icon={ShieldCheck} message={t('claim.intro')} />
    </FormScreen>
  );
}
