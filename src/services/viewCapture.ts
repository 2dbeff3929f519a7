import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCaptureService {
  /** Returns the URI of a PNG. The view needs `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
