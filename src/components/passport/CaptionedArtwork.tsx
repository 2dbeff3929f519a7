import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface CaptionedArtworkProps {
  title: string;
  detail: string;
  onPress: () => void;
  children: ReactNode;
}

export function CaptionedArtwork({
  title,
  detail,
  onPress,
  children,
}: CaptionedArtworkProps) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      {children}
      <AppText
        variant="labelMedium"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="bodySmall" align="center" isMuted>
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { marginTop: SPACING.xs, maxWidth: '100%' },
});
