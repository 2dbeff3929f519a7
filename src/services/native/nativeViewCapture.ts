import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureService } from '../viewCapture';

export const nativeViewCapture: ViewCaptureService = {
  // A temporary file may land in Android's external cache, which the share sheet cannot read.
  captureView: viewRef =>
    captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
