import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_IN_RADIUS_METERS } from '../../../domain/checkIn/checkInRules';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TitleBlock } from '../ui/TitleBlock';

const CHECK_IN_OPTIONS = [
  { routeName: 'Scanner', labelKey: 'scanCode', icon: QrCode, tone: 'primary' },
  {
    routeName: 'RateVisit',
    labelKey: 'rateVisit',
    icon: Star,
    tone: 'secondary',
  },
] as const;

export function CheckInButton({ venue }: { venue: Venue }) {
  const { t } = useTranslation('checkIn');
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const distance = formatDistance(CHECK_IN_RADIUS_METERS);

  return (
    <>
      <Button
        label={t('checkIn')}
        icon={ScanLine}
        isExpanded
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('checkIn')}
        gap="sm"
      >
        {CHECK_IN_OPTIONS.map(({ routeName, labelKey, icon, tone }) => (
          <Card
            key={routeName}
            tone={tone}
            onPress={() => {
              setIsOpen(false);
              navigation.navigate(routeName, { venueId: venue.id });
            }}
          >
            <Row gap="md">
              <IconTile icon={icon} tone={tone} variant="filled" size={52} />
              <TitleBlock
                title={t(labelKey)}
                subtitle={t(`${labelKey}Hint`, { distance })}
              />
              <Icon icon={ChevronRight} size={18} />
            </Row>
          </Card>
        ))}
      </Sheet>
    </>
  );
}
