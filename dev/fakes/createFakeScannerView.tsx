import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScannerViewProps } from '../../src/services/scannerView';
import { createEmitter } from '../../src/utils/createEmitter';

/** Returns the component, with the functions that script it as its properties. */
export function createFakeScannerView() {
  const codes = createEmitter<string>();
  const errors = createEmitter<Error>();

  function FakeScannerView({
    isActive,
    isTorchOn,
    onCodeScanned,
    onError,
  }: ScannerViewProps) {
    useEffect(
      () => (isActive ? codes.subscribe(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    useEffect(() => errors.subscribe(onError), [onError]);

    return (
      <View
        testID={isTorchOn ? 'scanner-with-torch' : 'scanner'}
        style={[
          StyleSheet.absoluteFill,
          isTorchOn ? styles.torchOn : styles.torchOff,
        ]}
      />
    );
  }

  return Object.assign(FakeScannerView, {
    /** Reaches only a view that is mounted and active. */
    emitCode: codes.emit,
    emitError: errors.emit,
    isScanning: codes.hasListeners,
  });
}

const styles = StyleSheet.create({
  torchOff: { backgroundColor: '#4B3B2F' },
  torchOn: { backgroundColor: '#8A7461' },
});
