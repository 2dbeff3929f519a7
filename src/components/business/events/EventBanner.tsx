import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { EventKind } from '../../../../domain/events/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { useAppTheme } from '../../../theme/useAppTheme';
import { EventScene } from '../../artwork/EventScene';
import { EVENT_KIND_TONES } from '../../events/eventTones';

interface EventBannerProps {
  kind: EventKind;
  /** Squares the bottom corners, for the top of a card. */
  isCardHeader?: boolean;
}

/** The picture of the event's public page, as wide as a screen's content. */
export function EventBanner({ kind, isCardHeader }: EventBannerProps) {
  const styles = useStyles();
  const backgroundColor = useAppTheme().tones[EVENT_KIND_TONES[kind]].container;
  const width = useSafeAreaFrame().width - 2 * SCREEN_PADDING;

  return (
    <View
      style={[
        styles.banner,
        isCardHeader && styles.cardHeader,
        { backgroundColor },
      ]}
    >
      <EventScene kind={kind} width={width} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  banner: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: spacing.xs,
    borderRadius: radius.large,
  },
  cardHeader: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
