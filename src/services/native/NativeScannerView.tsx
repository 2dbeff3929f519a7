import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../scannerView';
import { useQrOutput } from './useQrOutput';

export function NativeScannerView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: ScannerViewProps) {
  const output = useQrOutput({ onCodeScanned, onError });
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isRunning, setIsRunning] = useState(false);
  // Setting any mode fails without a torch, and on Android while the session is stopped.
  const canSetTorch = hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
