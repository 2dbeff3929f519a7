import { useState, type ReactNode } from 'react';
import {
  StatusBar,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarOffset } from '../../context/SnackbarContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { SpacingToken } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { IsOverHeroContext } from './heroContext';
import { PullToRefresh } from './PullToRefresh';
import { ScreenFooter, useFooterInset } from './ScreenFooter';
import { useBehindSheetProps } from './sheetStack';
import { Stack } from './Stack';
import { useHeroTopInset } from './useHeroTopInset';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useScreenContentInsets } from './useScreenContentInsets';

interface ScreenProps {
  /** Pinned below the status bar. It brings its own horizontal padding. */
  header?: ReactNode;
  /** Full-bleed content under the status bar and `header`. Needs the `scroll` layout. */
  hero?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` and `fixed` pad the content. `list` adds no padding: its list takes
   * `useScreenContentInsets()`. `fullBleed` also extends under the status bar and `header`.
   */
  layout?: 'scroll' | 'fixed' | 'list' | 'fullBleed';
  gap?: SpacingToken;
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  layout = 'scroll',
  gap = 'md',
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { isDark, spacing } = useAppTheme();
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const behindSheetProps = useBehindSheetProps();
  const hasFooter = Boolean(footer);
  const hasHero = Boolean(hero);
  const contentInsets = useScreenContentInsets({ hasFooter });
  const footerInset = useFooterInset();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isPastHero, setIsPastHero] = useState(false);
  const heroTopInset = useHeroTopInset();
  const footerHeight = hasFooter ? measuredFooterHeight : 0;
  useSnackbarOffset(isFocused ? footerHeight : 0);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsPastHero(
      nativeEvent.contentOffset.y > Math.max(0, heroHeight - heroTopInset),
    );
  }

  return (
    <View {...behindSheetProps} style={styles.screen}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <View
        style={[
          { paddingTop: safeArea.top },
          (hasHero || layout === 'fullBleed') && styles.floatingHeader,
          isPastHero && styles.opaqueHeader,
        ]}
      >
        <IsOverHeroContext value={hasHero && !isPastHero}>
          {header}
        </IsOverHeroContext>
      </View>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          onScroll={hasHero ? handleScroll : undefined}
          scrollEventThrottle={16}
          refreshControl={
            onRefresh && (
              <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
            )
          }
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
        >
          {hasHero && (
            <View
              onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}
              style={styles.hero}
            >
              {hero}
            </View>
          )}
          <Stack gap={gap} style={[styles.scrollContent, contentInsets]}>
            {children}
          </Stack>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={Math.max(0, footerHeight - footerInset)}
          style={styles.body}
        >
          <Stack
            gap={gap}
            isExpanded
            style={layout === 'fixed' && contentInsets}
          >
            {children}
          </Stack>
        </KeyboardAvoidingView>
      )}
      {hasFooter && (
        <ScreenFooter onHeightChange={setMeasuredFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  opaqueHeader: { backgroundColor: colors.surface },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: { marginBottom: spacing.lg },
}));
