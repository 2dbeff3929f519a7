import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

export function LabeledDivider({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.line} />
      <AppText isMuted align="center" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
  label: { flexShrink: 1 },
}));
