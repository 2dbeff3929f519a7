import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EarnedStamp } from '../../../domain/passport/types';
import { SPACING } from '../../theme/metrics';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Logo } from '../artwork/Logo';
import { PASSPORT_COVER_COLOR } from '../artwork/stamps/stampInks';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { PassportStamp } from './PassportStamp';

const CARD_WIDTH = 400;

interface StampShareCardProps {
  ref: Ref<View>;
  earnedStamp: EarnedStamp;
}

/** The shared image. It is laid out beyond the left edge of the screen, always in the light theme. */
export function StampShareCard({ ref, earnedStamp }: StampShareCardProps) {
  const { t } = useTranslation('passport');

  return (
    <View ref={ref} collapsable={false} aria-hidden style={styles.cover}>
      <ThemeProvider appearance="light">
        <Card padding="xxxl" gap="xxl" style={styles.page}>
          <PassportStamp earnedStamp={earnedStamp} size={290} />
          <Row>
            <Logo size={28} />
            <AppText variant="titleLarge" allowFontScaling={false}>
              {t('share.caption')}
            </AppText>
          </Row>
        </Card>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    left: -2 * CARD_WIDTH,
    width: CARD_WIDTH,
    padding: SPACING.lg,
    backgroundColor: PASSPORT_COVER_COLOR,
  },
  page: { alignItems: 'center' },
});
