import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STAMP_EMBLEMS } from '../../../../domain/passport/types';
import type { Venue } from '../../../../domain/venues/types';
import { useVenueMarkForm } from '../../../hooks/business/useVenueForms';
import { VenueStampMark } from '../../artwork/VenueStampMark';
import { FormScreen } from '../../forms/FormScreen';
import { SwatchGrid } from '../../forms/SwatchGrid';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { InkPicker } from '../InkPicker';

export function VenueMarkForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation('business');
  const { control, submission } = useVenueMarkForm(venue);
  const { field: ink } = useController({ control, name: 'ink' });
  const { field: emblem } = useController({ control, name: 'emblem' });

  return (
    <FormScreen title={t('mark.title')} submission={submission}>
      <Card isHero>
        <Stack gap="sm" align="center">
          <VenueStampMark
            mark={{ ink: ink.value, emblem: emblem.value }}
            size={112}
          />
          <AppText variant="titleLarge" align="center">
            {venue.name}
          </AppText>
          <AppText isMuted align="center">
            {t('mark.hint')}
          </AppText>
        </Stack>
      </Card>
      <InkPicker value={ink.value} onChange={ink.onChange} />
      <SwatchGrid
        label={t('mark.emblem')}
        isRound
        columnCount={4}
        options={STAMP_EMBLEMS}
        getOptionLabel={option => t(`emblems.${option}`)}
        renderOption={option => (
          <VenueStampMark mark={{ ink: ink.value, emblem: option }} size={56} />
        )}
        value={emblem.value}
        onChange={emblem.onChange}
      />
    </FormScreen>
  );
}
