import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Row } from '../ui/Row';

const DOT_SIZE = 10;
const LINE_WIDTH = 2;

interface TimelineEntryProps {
  label: string;
  children: ReactNode;
}

export function TimelineEntry({ label, children }: TimelineEntryProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <View>
      <Row>
        <ColorDot color={colors.secondary} size={DOT_SIZE} />
        <AppText variant="labelLarge" isMuted>
          {label}
        </AppText>
      </Row>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: {
    marginLeft: (DOT_SIZE - LINE_WIDTH) / 2,
    paddingLeft: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderLeftWidth: LINE_WIDTH,
    borderLeftColor: colors.outlineVariant,
  },
}));
