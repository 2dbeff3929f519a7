import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Stack } from './Stack';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s and `SwitchRow`s. */
export function ListGroup({ title, children }: ListGroupProps) {
  return (
    <Stack gap="sm">
      {!!title && (
        <AppText variant="overline" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card padding="none">
        <Stack gap="none" style={styles.rows}>
          {children}
        </Stack>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
