import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { TitleBlock } from './TitleBlock';

interface BentoTileProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** A `large` tile is as tall as two `small` ones. */
  size?: 'large' | 'small';
  onPress: () => void;
}

/** Fills the height of its `TileRow` column; a fragment puts two small tiles in one column. */
export function BentoTile({
  icon,
  title,
  subtitle,
  tone,
  size = 'small',
  onPress,
}: BentoTileProps) {
  return (
    <Card
      tone={tone}
      padding={size === 'large' ? 'lg' : 'md'}
      onPress={onPress}
      style={styles[size]}
    >
      <Icon icon={icon} size={size === 'large' ? 24 : 22} />
      {size === 'large' ? (
        <Stack gap="none">
          <AppText variant="titleLarge">{title}</AppText>
          {!!subtitle && <AppText variant="bodySmall">{subtitle}</AppText>}
        </Stack>
      ) : (
        <TitleBlock title={title} subtitle={subtitle} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { flexGrow: 1, minHeight: 144, justifyContent: 'space-between' },
  small: {
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
