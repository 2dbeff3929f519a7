import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function BlockingSummaryCard() {
  const { t } = useTranslation('threads');

  return (
    <Card tone="tertiary" isHero gap="sm">
      <IconTile icon={ShieldCheck} tone="tertiary" variant="filled" isRound />
      <AppText variant="titleLarge" role="heading">
        {t('blocks.headline')}
      </AppText>
      <AppText>{t('blocks.intro')}</AppText>
    </Card>
  );
}
