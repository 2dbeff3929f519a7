import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

type TopmostListener = (isTopmost: boolean) => void;

// One listener per mounted sheet, in stacking order.
const listeners = new Set<TopmostListener>();

function notifyListeners() {
  [...listeners].forEach((listener, index) =>
    listener(index === listeners.size - 1),
  );
}

/** Confines screen readers to the topmost sheet. */
export function SheetContainer({ children }: PropsWithChildren) {
  const [isTopmost, setIsTopmost] = useState(true);

  useEffect(() => {
    listeners.add(setIsTopmost);
    notifyListeners();
    return () => {
      listeners.delete(setIsTopmost);
      notifyListeners();
    };
  }, []);

  return (
    <View
      accessibilityViewIsModal={isTopmost}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
