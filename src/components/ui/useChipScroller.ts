import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SCREEN_PADDING } from '../../theme/metrics';

interface ChipScroller {
  /** Counts a chip as selected until the returned function is called. */
  registerSelection(): () => void;
  /** Scrolls `layout` fully into view, unless several chips are selected. */
  revealSelection(layout: LayoutRectangle): void;
}

export const ChipScrollerContext = createContext<ChipScroller | null>(null);

/** Returns the `ChipScrollerContext` value of a horizontal scroll view, and the props that it needs. */
export function useChipScroller(scrollViewRef: RefObject<ScrollView | null>) {
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const offsetRef = useRef(0);
  const selectedCountRef = useRef(0);

  const scroller = useMemo<ChipScroller>(
    () => ({
      registerSelection() {
        selectedCountRef.current += 1;
        return () => {
          selectedCountRef.current -= 1;
        };
      },
      revealSelection({ x, width }) {
        const minOffset = x + width + SCREEN_PADDING - viewportWidth;
        const maxOffset = x - SCREEN_PADDING;
        const offset = Math.min(
          Math.max(offsetRef.current, minOffset),
          maxOffset,
        );
        if (
          viewportWidth > 0 &&
          selectedCountRef.current === 1 &&
          offset !== offsetRef.current
        ) {
          scrollViewRef.current?.scrollTo({
            x: offset,
            animated: !isMotionReduced,
          });
        }
      },
    }),
    [isMotionReduced, scrollViewRef, viewportWidth],
  );

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onLayout: event => setViewportWidth(event.nativeEvent.layout.width),
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.x;
    },
  };

  return { scroller, scrollViewProps };
}

/** Keeps a selected chip in view of its scrolling row. Returns the chip's `onLayout`. */
export function useRevealSelectedChip(
  isSelected: boolean,
): ((event: LayoutChangeEvent) => void) | undefined {
  const scroller = useContext(ChipScrollerContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  // A layout effect, so that every chip of the row is counted before any is revealed.
  useLayoutEffect(
    () => (isSelected ? scroller?.registerSelection() : undefined),
    [isSelected, scroller],
  );

  useEffect(() => {
    if (isSelected && layout) {
      scroller?.revealSelection(layout);
    }
  }, [isSelected, layout, scroller]);

  return scroller ? event => setLayout(event.nativeEvent.layout) : undefined;
}
