import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrOutputCallbacks } from './useQrOutput';

// A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit, which is linked only on Android. */
export function useQrOutput({
  onCodeScanned,
  onError,
}: QrOutputCallbacks): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    onError,
  });
}
