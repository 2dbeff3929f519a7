import { StyleSheet, View } from 'react-native';
import type { EventKind } from '../../../../domain/events/types';
import { RADIUS } from '../../../theme/metrics';
import { EventCardArtwork } from '../../events/EventCardArtwork';

interface EventBannerProps {
  kind: EventKind;
  /** Squares the bottom corners, for the top of a card. */
  isCardHeader?: boolean;
}

/** The picture of the event's public page, with rounded corners. */
export function EventBanner({ kind, isCardHeader }: EventBannerProps) {
  return (
    <View style={[styles.banner, isCardHeader && styles.cardHeader]}>
      <EventCardArtwork kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: RADIUS.large },
  cardHeader: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
