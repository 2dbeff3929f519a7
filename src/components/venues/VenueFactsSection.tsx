import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Venue } from '../../../domain/venues/types';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { AppText } from '../ui/AppText';
import { ChipRow } from '../ui/ChipRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';

export function VenueFactsSection({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['venues', 'brewing']);
  const { openDirections, openWebsite, openDialer } = useExternalLinks();
  const { website, phone } = venue;

  return (
    <Stack>
      <SectionHeader title={t('goodToKnow')} />
      {venue.brewMethods.length > 0 && (
        <ChipRow>
          <Row align="flex-start">
            {venue.brewMethods.map(method => (
              <Stack key={method} gap="xs" align="center" style={styles.method}>
                <BrewMethodTile method={method} size={64} />
                <AppText variant="bodySmall" align="center">
                  {t(`brewing:methods.${method}`)}
                </AppText>
              </Stack>
            ))}
          </Row>
        </ChipRow>
      )}
      <ListGroup>
        <ListRow
          icon={Navigation}
          title={t('directions')}
          subtitle={venue.address}
          onPress={() => openDirections(venue)}
        />
        {website !== null && (
          <ListRow
            icon={Globe}
            title={t('fields.website')}
            subtitle={website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
            onPress={() => openWebsite(website)}
          />
        )}
        {phone !== null && (
          <ListRow
            icon={Phone}
            title={t('fields.phone')}
            subtitle={phone}
            onPress={() => openDialer(phone)}
          />
        )}
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ method: { minWidth: 68 } });
