import { useMemo, type Dispatch, type SetStateAction } from 'react';
import { PanResponder } from 'react-native';
import { panCamera, zoomCamera, type Camera } from './camera';

const DRAG_THRESHOLD = 4;
const DOUBLE_TAP_INTERVAL_MS = 300;
const WHEEL_DELTA_PER_DOUBLING = 300;

/** Returns view props: a drag pans, and the wheel or a double tap zooms. */
export function useMapGestures(setCamera: Dispatch<SetStateAction<Camera>>) {
  return useMemo(() => {
    let previousDrag = { dx: 0, dy: 0 };
    let previousTapAt = 0;
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.hypot(dx, dy) > DRAG_THRESHOLD,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        previousDrag = { dx: 0, dy: 0 };
      },
      onPanResponderMove(_, { dx, dy }) {
        const offset = { x: previousDrag.dx - dx, y: previousDrag.dy - dy };
        previousDrag = { dx, dy };
        setCamera(camera => panCamera(camera, offset));
      },
      onPanResponderRelease(_, { dx, dy }) {
        if (Math.hypot(dx, dy) > DRAG_THRESHOLD) {
          return;
        }
        if (Date.now() - previousTapAt < DOUBLE_TAP_INTERVAL_MS) {
          setCamera(camera => zoomCamera(camera, 2));
        }
        previousTapAt = Date.now();
      },
    });
    return {
      ...panHandlers,
      onWheel: ({ deltaY }: { deltaY: number }) =>
        setCamera(camera =>
          zoomCamera(camera, 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING)),
        ),
    };
  }, [setCamera]);
}
