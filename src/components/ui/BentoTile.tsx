import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';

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
  const isLarge = size === 'large';

  return (
    <Card
      tone={tone}
      padding={isLarge ? 'lg' : 'md'}
      onPress={onPress}
      style={styles[size]}
    >
      <Icon icon={icon} size={isLarge ? 24 : 22} />
      <Stack gap="xxs" style={styles.text}>
        <AppText variant={isLarge ? 'titleLarge' : 'titleMedium'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" isMuted={!isLarge}>
            {subtitle}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { flexGrow: 1, justifyContent: 'space-between' },
  small: {
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    rowGap: SPACING.xs,
  },
  text: { maxWidth: '100%' },
});
