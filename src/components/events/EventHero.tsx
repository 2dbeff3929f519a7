import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { EventKind } from '../../../domain/events/types';
import { useAppTheme } from '../../theme/useAppTheme';
import { EventScene } from '../artwork/EventScene';
import { EVENT_KIND_TONES } from './eventTones';

export function EventHero({ kind }: { kind: EventKind }) {
  const { width } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const { tones, spacing } = useAppTheme();
  return (
    <View
      style={{
        paddingTop: top + spacing.lg,
        backgroundColor: tones[EVENT_KIND_TONES[kind]].container,
      }}
    >
      <EventScene kind={kind} width={width} />
    </View>
  );
}
