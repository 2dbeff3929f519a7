import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatRow } from '../ui/StatRow';

const STAT_NAMES = ['level', 'miles', 'cityCount', 'visitCount'] as const;

export function ProfileCard({
  user,
  contact,
}: {
  user: User;
  contact?: string;
}) {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();

  return (
    <Card tone="primary" isHero gap="lg">
      <Row gap="md">
        <Avatar name={user.displayName} userId={user.id} size={64} />
        <Stack gap="xs" isExpanded>
          <AppText variant="headlineSmall">{user.displayName}</AppText>
          <AppText isMuted numberOfLines={1}>
            {contact}
          </AppText>
        </Stack>
      </Row>
      <StatRow
        stats={STAT_NAMES.map(name => ({
          value: formatNumber(user[name]),
          label: t(`profile.stats.${name}`),
        }))}
      />
    </Card>
  );
}
