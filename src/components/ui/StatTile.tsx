import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

interface StatTileProps {
  icon: LucideIcon;
  value: string;
  label: string;
  /** Opposite the icon, such as a trend `Tag`. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
}

/** A column of a `TileRow`. */
export function StatTile({
  icon,
  value,
  label,
  trailing,
  tone,
  onPress,
}: StatTileProps) {
  return (
    <Card tone={tone} gap="xxs" onPress={onPress} style={styles.tile}>
      <Row justify="space-between" isWrapping style={styles.iconRow}>
        <Icon icon={icon} />
        {trailing}
      </Row>
      <AppText variant="headlineSmall">{value}</AppText>
      <AppText variant="bodySmall">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  // As tall as a `Tag`, so values align across tiles with and without one.
  iconRow: { minHeight: 24 },
});
