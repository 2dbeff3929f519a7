import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '../../../domain/auth/types';
import { computeLevelProgress } from '../../../domain/miles/levels';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatRow } from '../ui/StatRow';
import { useIsLargeText } from '../ui/useIsLargeText';

const STAT_NAMES = ['level', 'miles', 'cityCount', 'visitCount'] as const;

export function ProfileCard({
  user,
  contact,
}: {
  user: User;
  contact?: string;
}) {
  const { t } = useTranslation(['settings', 'passport']);
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { level, fraction, milesToNextLevel } = computeLevelProgress(
    user.miles,
  );

  return (
    <Card tone="primary" isHero gap="lg">
      <Row gap="md">
        <View style={styles.avatarRing}>
          <Avatar name={user.displayName} userId={user.id} size={60} />
        </View>
        <Stack gap="xs" isExpanded>
          <AppText variant="headlineSmall">{user.displayName}</AppText>
          {!isLargeText && (
            <AppText isMuted numberOfLines={1}>
              {contact}
            </AppText>
          )}
        </Stack>
      </Row>
      {isLargeText && <AppText isMuted>{contact}</AppText>}
      <StatRow
        stats={STAT_NAMES.map(name => ({
          value: formatNumber(user[name]),
          label: t(`profile.stats.${name}`),
        }))}
      />
      <Stack gap="xs">
        <ProgressBar progress={fraction} color="primary" />
        <AppText variant="bodySmall" isMuted>
          {t('passport:toNextLevel', {
            miles: milesToNextLevel,
            level: level + 1,
          })}
        </AppText>
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  avatarRing: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerLowest,
  },
}));
