import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from './Row';
import { Stack } from './Stack';

const MIN_COLUMN_WIDTH = 130;

/** Gives each child an equal column, and stacks the columns when large text needs the width. */
export function TileRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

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
