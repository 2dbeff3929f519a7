import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: RowProps) {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
