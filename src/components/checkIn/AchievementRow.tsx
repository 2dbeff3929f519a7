import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

interface AchievementRowProps {
  artwork: ReactNode;
  caption: string;
  title: string;
}

/** A badge or level that a check-in earned. */
export function AchievementRow({
  artwork,
  caption,
  title,
}: AchievementRowProps) {
  return (
    <Card tone="secondary" padding="sm" style={styles.card}>
      <Row gap="md">
        {artwork}
        <Stack gap="none" isExpanded>
          <AppText variant="labelMedium" isMuted>
            {caption}
          </AppText>
          <AppText variant="titleLarge">{title}</AppText>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.medium } });
