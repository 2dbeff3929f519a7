import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Repeats for every frame that contains a QR code. */
  onCodeScanned: (code: string) => void;
  /** Called when the device has no usable camera or the camera fails. */
  onError: (error: Error) => void;
}

/** Fills its parent. Mount it only with the camera permission. */
export type ScannerViewComponent = ComponentType<ScannerViewProps>;
