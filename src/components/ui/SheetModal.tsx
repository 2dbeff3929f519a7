import {
  BottomSheetModal,
  BottomSheetView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SheetContainer } from './SheetContainer';

export const SHEET_HANDLE_HEIGHT = 24;

const BACKDROP_OPACITY = 0.5;
const ANIMATION_CONFIG = { duration: 240 };
// Larger than a scroll view's touch slop, so that overflowing content scrolls instead of dragging the sheet.
const DRAG_ACTIVATION_OFFSET: [number, number] = [-24, 24];

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.get(),
      [-1, 0],
      [0, BACKDROP_OPACITY],
      'clamp',
    ),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable onPress={() => close()} style={styles.backdrop} />
    </Animated.View>
  );
}

// The library's background is a screen reader element with an English label.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

interface SheetModalProps {
  /** Called after a drag or a backdrop press has closed the sheet. */
  onDismiss: () => void;
  isDraggable: boolean;
  children: ReactNode;
}

/** A bottom sheet that is presented while it is mounted. */
export function SheetModal({
  onDismiss,
  isDraggable,
  children,
}: SheetModalProps) {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);

  // A layout effect, because `dismiss` must precede the cleanup of the library's portal.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleDismiss() {
    const isMounted = modalRef.current !== null;
    if (isMounted) {
      onDismiss();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_ACTIVATION_OFFSET}
      enableContentPanningGesture={isDraggable}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.extraLarge,
    borderTopRightRadius: radius.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: `0px -1px 0px ${colors.outlineVariant}`,
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radius.full,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
}));
