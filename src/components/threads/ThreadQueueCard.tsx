import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';

interface ThreadQueueCardProps {
  /** A `ListRow`, which brings its own vertical padding. */
  header: ReactNode;
  isSelected?: boolean;
  children: ReactNode;
}

export function ThreadQueueCard({
  header,
  isSelected,
  children,
}: ThreadQueueCardProps) {
  const styles = useStyles();

  return (
    <Card gap="xs" style={[styles.card, isSelected && styles.selected]}>
      {header}
      <Stack>{children}</Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingTop: spacing.sm },
  selected: { borderColor: colors.primary },
}));
