import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { MAX_BODY_LENGTH } from '../../../domain/shared/limits';
import type { Venue } from '../../../domain/venues/types';
import { useClaimForm } from '../../hooks/business/useClaimForm';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { VenueHeroCard } from './VenueHeroCard';

export function ClaimForm({ venue, user }: { venue: Venue; user: User }) {
  const { t } = useTranslation('business');
  const { control, submission } = useClaimForm(venue, user);

  return (
    <FormScreen
      title={t('claim.title')}
      submitLabel={t('claim.send')}
      submission={submission}
    >
      <VenueHeroCard venue={venue}>
        <AppText>{t('claim.benefit')}</AppText>
      </VenueHeroCard>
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
