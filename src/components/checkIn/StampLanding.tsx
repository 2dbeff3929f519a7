import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EarnedStamp } from '../../../domain/passport/types';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PassportStamp } from '../passport/PassportStamp';

/** Lets the screen transition end first. */
const DROP_DELAY_MS = 250;
const DROP_DURATION_MS = 300;
const RIPPLE_DURATION_MS = 550;
const MAX_STAMP_SIZE = 240;
const WINDOW_HEIGHT_RATIO = 0.29;

export const LANDING_TIME_MS = DROP_DELAY_MS + DROP_DURATION_MS;

/** Drops the stamp onto the page. With reduced motion it appears at once, and the haptic still plays. */
export function StampLanding({ earnedStamp }: { earnedStamp: EarnedStamp }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const size = Math.min(
    MAX_STAMP_SIZE,
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO,
  );
  const drop = useSharedValue(0);
  const ripple = useSharedValue(0);

  useEffect(() => {
    const playImpact = () => haptics.playFeedback('impact');
    drop.set(
      withDelay(
        DROP_DELAY_MS,
        withTiming(
          1,
          { duration: DROP_DURATION_MS, easing: Easing.in(Easing.cubic) },
          isFinished => {
            if (isFinished) {
              scheduleOnRN(playImpact);
            }
          },
        ),
      ),
    );
    ripple.set(
      withDelay(
        LANDING_TIME_MS,
        withTiming(1, {
          duration: RIPPLE_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      ),
    );
  }, [drop, ripple, haptics]);

  const stampStyle = useAnimatedStyle(() => ({
    opacity: interpolate(drop.get(), [0, 0.3, 1], [0, 0.8, 1]),
    transform: [
      {
        scale:
          interpolate(drop.get(), [0, 1], [2.2, 1]) *
          interpolate(ripple.get(), [0, 0.2, 0.6, 1], [1, 0.94, 1.01, 1]),
      },
      { rotate: `${interpolate(drop.get(), [0, 1], [-14, 0])}deg` },
    ],
  }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(ripple.get(), [0, 0.05, 1], [0, 0.9, 0]),
    transform: [{ scale: interpolate(ripple.get(), [0, 1], [0.9, 1.6]) }],
  }));

  return (
    <View style={styles.landing}>
      <Animated.View style={[styles.ripple, rippleStyle]} />
      <Animated.View style={stampStyle}>
        <PassportStamp earnedStamp={earnedStamp} size={size} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  landing: { alignSelf: 'center' },
  ripple: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
