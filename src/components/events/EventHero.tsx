import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { EventKind } from '../../../domain/events/types';
import { useAppTheme } from '../../theme/useAppTheme';
import { EventScene } from '../artwork/EventScene';
import { EVENT_KIND_TONES } from './eventTones';

/** That of `EventScene`. */
const SCENE_ASPECT_RATIO = 390 / 180;

/** Renders a placeholder of the same size while `kind` is undefined. */
export function EventHero({ kind }: { kind: EventKind | undefined }) {
  const { width } = useSafeAreaFrame();
  const { colors, tones, spacing } = useAppTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;

  if (!kind) {
    const height = paddingTop + width / SCENE_ASPECT_RATIO;
    return (
      <View style={{ height, backgroundColor: colors.surfaceContainerHigh }} />
    );
  }
  return (
    <View
      style={{
        paddingTop,
        backgroundColor: tones[EVENT_KIND_TONES[kind]].container,
      }}
    >
      <EventScene kind={kind} width={width} />
    </View>
  );
}
