import { useEffect, useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { pushSheet, useTopSheetId } from './sheetStack';

/** Confines VoiceOver to the topmost sheet. */
export function SheetContainer({ children }: PropsWithChildren) {
  const sheetId = useId();
  const topSheetId = useTopSheetId();

  useEffect(() => pushSheet(sheetId), [sheetId]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={sheetId === topSheetId}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
