import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

export interface QrOutputCallbacks {
  onCodeScanned: (code: string) => void;
  onError: (error: Error) => void;
}

// A new array would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with iOS's own detector. Android resolves to `useQrOutput.android.ts`. */
export function useQrOutput({
  onCodeScanned,
}: QrOutputCallbacks): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) {
        onCodeScanned(code);
      }
    },
  });
}
