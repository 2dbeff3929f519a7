import { pick } from 'es-toolkit';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatQrPayload,
  type VenueCode,
} from '../../../../domain/checkIn/qrPayload';
import type { Venue } from '../../../../domain/venues/types';
import { useCuratedStamps } from '../../../hooks/passport/useCuratedStamps';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { Logo } from '../../artwork/Logo';
import { PASSPORT_COVER_COLOR } from '../../artwork/stamps/stampInks';
import { PassportStamp } from '../../passport/PassportStamp';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { QrCode } from '../../ui/QrCode';
import { Row } from '../../ui/Row';

const MAX_CARD_WIDTH = 320;

interface TableCardProps {
  ref: Ref<View>;
  venue: Venue;
  code: VenueCode;
}

/** The card that is printed or shared. It ignores the phone's theme and text size. */
export function TableCard({ ref, venue, code }: TableCardProps) {
  const { t } = useTranslation(['business', 'app']);
  const curatedStamp = useCuratedStamps([venue.citySlug]).data?.[0] ?? null;

  return (
    <View ref={ref} collapsable={false} style={styles.cover}>
      <ThemeProvider appearance="light">
        <Card gap="xs" style={styles.page}>
          <PassportStamp
            earnedStamp={{
              stamp: pick(venue, ['city', 'citySlug']),
              curatedStamp,
            }}
            size={104}
          />
          <AppText
            variant="headlineSmall"
            align="center"
            allowFontScaling={false}
          >
            {venue.name}
          </AppText>
          <AppText isMuted align="center" allowFontScaling={false}>
            {t('code.cardPrompt')}
          </AppText>
          <QrCode
            value={formatQrPayload(code)}
            size={208}
            accessibilityLabel={t('code.label', { name: venue.name })}
          />
          <Row gap="xs">
            <Logo size={24} />
            <AppText variant="titleLarge" allowFontScaling={false}>
              {t('app:name')}
            </AppText>
          </Row>
        </Card>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    padding: SPACING.sm,
    borderRadius: RADIUS.extraLarge,
    backgroundColor: PASSPORT_COVER_COLOR,
  },
  page: { alignItems: 'center' },
});
