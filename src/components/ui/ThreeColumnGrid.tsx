import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

export function ThreeColumnGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '33.3%', alignItems: 'center' },
});
