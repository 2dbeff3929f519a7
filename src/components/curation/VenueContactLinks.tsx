import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Stack } from '../ui/Stack';

/** Opens the listed website and phone, through which a curator verifies a claim or a submission. */
export function VenueContactLinks({
  venue: { website, phone },
}: {
  venue: Venue;
}) {
  const { t } = useTranslation('curation');
  const { openWebsite, openDialer } = useExternalLinks();

  if (website === null && phone === null) {
    return <Banner icon={PhoneOff} message={t('noContact')} />;
  }
  return (
    <Stack gap="sm">
      <AppText variant="overline">{t('checkContact')}</AppText>
      <ChipRow isWrapping>
        {website !== null && (
          <Chip
            icon={Globe}
            label={website.replace(/^https?:\/\//, '')}
            onPress={() => openWebsite(website)}
          />
        )}
        {phone !== null && (
          <Chip icon={Phone} label={phone} onPress={() => openDialer(phone)} />
        )}
      </ChipRow>
    </Stack>
  );
}
