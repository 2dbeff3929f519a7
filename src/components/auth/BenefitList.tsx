import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tones';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';

export interface Benefit {
  icon: LucideIcon;
  tone: Tone;
  name: 'nearby' | 'checkIn' | 'privacy' | 'matching' | 'passport' | 'journal';
}

export function BenefitList({ benefits }: { benefits: readonly Benefit[] }) {
  const { t } = useTranslation('auth');
  return (
    <Card gap="lg">
      {benefits.map(({ icon, tone, name }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} tone={tone} />
          <TitleBlock
            title={t(`benefits.${name}.title`)}
            subtitle={t(`benefits.${name}.message`)}
            subtitleVariant="bodyMedium"
          />
        </Row>
      ))}
    </Card>
  );
}
