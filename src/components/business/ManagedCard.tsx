import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface ManagedCardProps {
  /** Full-bleed artwork above `children`. */
  banner?: ReactNode;
  /** The status and the second action, below the pressable part. */
  footer: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** An item of a `ManagedList`. */
export function ManagedCard({
  banner,
  footer,
  onPress,
  children,
}: ManagedCardProps) {
  const styles = useStyles();

  return (
    <Card padding="none" gap="none">
      <Touchable onPress={() => onPress()}>
        {banner}
        <View style={styles.body}>{children}</View>
      </Touchable>
      <Row justify="space-between" style={styles.footer}>
        {footer}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  body: { padding: spacing.lg, gap: spacing.lg },
  footer: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
