import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { Row } from './Row';

interface ChipRowProps {
  /** Wraps into lines. By default the row scrolls, through its parent's screen padding. */
  isWrapping?: boolean;
  /** The scroll view; unset with `isWrapping`. */
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({ isWrapping, ref, children }: ChipRowProps) {
  if (isWrapping) {
    return <Row isWrapping>{children}</Row>;
  }
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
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
