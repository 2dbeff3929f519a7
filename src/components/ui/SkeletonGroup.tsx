import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Stack, type StackProps } from './Stack';

const PULSE_OPACITY = 0.55;
const PULSE_DURATION_MS = 800;

export function SkeletonGroup(stackProps: StackProps) {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={pulseStyle}
    >
      <Stack {...stackProps} />
    </Animated.View>
  );
}
