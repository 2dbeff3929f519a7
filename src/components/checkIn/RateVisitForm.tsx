import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { MAX_BODY_LENGTH } from '../../../domain/shared/limits';
import type { Venue } from '../../../domain/venues/types';
import { useCheckInFailure } from '../../hooks/checkIn/useCheckInFailure';
import { useRateVisitForm } from '../../hooks/checkIn/useRateVisitForm';
import { useValidationMessage } from '../../hooks/forms/useValidationMessage';
import { FormTextField } from '../forms/FormTextField';
import { ErrorBanner } from '../shell/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { HighlightField } from './HighlightField';
import { PhotoField } from './PhotoField';
import { ScoreField } from './ScoreField';
import { VisitBeanField } from './VisitBeanField';

interface RateVisitFormProps {
  venue: Venue;
  visitId: string | undefined;
}

export function RateVisitForm({ venue, visitId }: RateVisitFormProps) {
  const { t } = useTranslation('checkIn');
  const form = useRateVisitForm(venue, visitId);
  const describeFailure = useCheckInFailure(venue.id, form.submitRating);
  const getValidationMessage = useValidationMessage();

  return (
    <Screen
      gap="lg"
      header={
        <ScreenHeader
          title={t('rateVisit')}
          subtitle={venue.name}
          navigationIcon="close"
        />
      }
      footer={
        <>
          <ErrorBanner
            message={
              getValidationMessage(form.scoreError, t('rate.score')) ??
              form.errorMessage
            }
          />
          <Button
            label={t(visitId ? 'rate.submit' : 'rate.submitOnSite')}
            isBusy={form.isSubmitting}
            onPress={form.submitRating}
          />
        </>
      }
    >
      <Stack gap="sm">
        <ScoreField control={form.control} venue={venue} />
        <Row>
          <Icon
            icon={form.audience === 'public' ? Eye : Lock}
            size={16}
            isMuted
          />
          <AppText variant="bodySmall" isMuted>
            {t(`rate.audience.${form.audience}`)}
          </AppText>
        </Row>
      </Stack>
      <HighlightField control={form.control} />
      <VisitBeanField {...form.visitBean} />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('rate.comment')}
        placeholder={t('rate.commentPlaceholder')}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <PhotoField photo={form.photo} onChange={form.setPhoto} />
      {form.failureReason !== undefined && (
        <Sheet isOpen title={t('rate.notSaved')} onClose={form.dismissFailure}>
          <EmptyState {...describeFailure(form.failureReason)} isCompact />
        </Sheet>
      )}
    </Screen>
  );
}
