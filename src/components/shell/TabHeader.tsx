import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { ProfileButton } from './ProfileButton';

interface TabHeaderProps {
  title: string;
  /** Controls before the avatar. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" hasGutter style={styles.header}>
      <AppText role="heading" variant="headlineLarge" style={styles.title}>
        {title}
      </AppText>
      {actions}
      <ProfileButton />
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  title: { flex: 1 },
}));
