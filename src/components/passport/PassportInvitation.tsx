import { StyleSheet, View } from 'react-native';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import { SPACING } from '../../theme/metrics';
import { CityStamp } from '../artwork/CityStamp';
import { AppText } from '../ui/AppText';
import { Button, type ButtonAction } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useGridStampSize } from './useGridStampSize';

const SAMPLE_STAMPS = [
  {
    citySlug: 'london-gb',
    city: 'London',
    rotate: '-12deg',
    scale: 0.95,
    zIndex: 0,
  },
  {
    citySlug: 'prague-cz',
    city: 'Prague',
    rotate: '-3deg',
    scale: 1.25,
    zIndex: 1,
  },
  {
    citySlug: 'lisbon-pt',
    city: 'Lisbon',
    rotate: '11deg',
    scale: 0.95,
    zIndex: 0,
  },
];

interface PassportInvitationProps {
  title: string;
  message: string;
  action: ButtonAction;
}

export function PassportInvitation({
  title,
  message,
  action,
}: PassportInvitationProps) {
  const stampSize = useGridStampSize();

  return (
    <Card isHero gap="lg">
      <Row gap="none" justify="center">
        {SAMPLE_STAMPS.map(({ citySlug, city, rotate, scale, zIndex }) => (
          <View
            key={citySlug}
            style={[styles.sample, { zIndex, transform: [{ rotate }] }]}
          >
            <CityStamp
              citySlug={citySlug}
              design={getDefaultStampDesign(citySlug, city)}
              size={stampSize * scale}
            />
          </View>
        ))}
      </Row>
      <Stack gap="xs">
        <AppText variant="headlineSmall" role="heading" align="center">
          {title}
        </AppText>
        <AppText isMuted align="center">
          {message}
        </AppText>
      </Stack>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({ sample: { marginHorizontal: -SPACING.sm } });
