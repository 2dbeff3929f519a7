import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import {
  SCREEN_PADDING,
  SPACING,
  type SpacingToken,
} from '../../theme/metrics';

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isExpanded?: boolean;
  /** Adds the horizontal screen padding. */
  hasGutter?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  isExpanded,
  hasGutter,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isExpanded && styles.expanded,
        hasGutter && styles.gutter,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  gutter: { paddingHorizontal: SCREEN_PADDING },
});
