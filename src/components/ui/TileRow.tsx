import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from './Row';
import { Stack } from './Stack';

interface TileRowProps extends PropsWithChildren {
  /** In points, at the default text size. */
  minColumnWidth?: number;
}

/** Gives each child an equal column, and stacks the columns when large text needs the width. */
export function TileRow({ minColumnWidth = 130, children }: TileRowProps) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;

  return (
    <Row gap="md" align="stretch" isWrapping>
      {Children.map(
        children,
        child =>
          child && (
            <Stack style={[styles.column, { flexBasis }]}>{child}</Stack>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
