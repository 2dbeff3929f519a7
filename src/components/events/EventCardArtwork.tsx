import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { EventKind } from '../../../domain/events/types';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { EventScene } from '../artwork/EventScene';
import { EVENT_KIND_TONES } from './eventTones';

export function EventCardArtwork({ kind }: { kind: EventKind }) {
  const { width } = useSafeAreaFrame();
  const { tones } = useAppTheme();

  return (
    <View style={{ backgroundColor: tones[EVENT_KIND_TONES[kind]].container }}>
      <EventScene kind={kind} width={width - 2 * SCREEN_PADDING} />
    </View>
  );
}
