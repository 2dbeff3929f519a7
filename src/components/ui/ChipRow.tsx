import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { Row } from './Row';
import { ChipScrollerContext, useChipScroller } from './useChipScroller';

interface ChipRowProps {
  /** Wraps into lines. By default the row scrolls, through its parent's screen padding. */
  isWrapping?: boolean;
  /** The scroll view; unset with `isWrapping`. */
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

function ScrollingChipRow({ ref, children }: Omit<ChipRowProps, 'isWrapping'>) {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  const { scroller, scrollViewProps } = useChipScroller(scrollViewRef);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipScrollerContext value={scroller}>{children}</ChipScrollerContext>
    </ScrollView>
  );
}

/** A scrolling row keeps its selected chip in view, if it has exactly one. */
export function ChipRow({ isWrapping, ref, children }: ChipRowProps) {
  return isWrapping ? (
    <Row isWrapping>{children}</Row>
  ) : (
    <ScrollingChipRow ref={ref}>{children}</ScrollingChipRow>
  );
}

// The vertical padding keeps shadows and touch targets inside the scroll view's clip bounds.
const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -SPACING.md,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
});
