import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ScannerViewProps } from '../../services/scannerView';
import { useLatestCallback } from '../useLatestCallback';
import { useIsAppActive } from './useIsAppActive';
import { usePermission } from './usePermission';

/** Calls `onScan` once per distinct code for as long as the camera stays active. */
export function useQrCamera(onScan: (text: string) => void, isPaused: boolean) {
  const { crashReporter } = useServices();
  const {
    status,
    request: requestPermission,
    openSettings,
  } = usePermission('camera');
  const isAppActive = useIsAppActive();
  const isActive = useIsFocused() && isAppActive && !isPaused;
  const scannedCodesRef = useRef(new Set<string>());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    requestPermission()
      .catch(crashReporter.reportError)
      .finally(() => setHasRequested(true));
  }, [requestPermission, crashReporter]);

  useEffect(() => {
    if (isActive) {
      scannedCodesRef.current.clear();
    }
  }, [isActive]);

  const handleCodeScanned = useLatestCallback((text: string) => {
    if (isActive && !scannedCodesRef.current.has(text)) {
      scannedCodesRef.current.add(text);
      onScan(text);
    }
  });

  const handleError = useLatestCallback((error: Error) => {
    crashReporter.reportError(error);
    setHasFailed(true);
  });

  const viewProps: ScannerViewProps = {
    isActive,
    isTorchOn: isTorchOn && isActive,
    onCodeScanned: handleCodeScanned,
    onError: handleError,
  };
  const isGranted = status === 'granted';
  return {
    viewProps,
    isGranted,
    // Android reports a first refusal as a permission that can be requested again.
    isDenied: !isGranted && hasRequested,
    hasFailed,
    openSettings,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setHasFailed(false),
  };
}
