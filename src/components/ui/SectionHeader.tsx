import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Trailing text that is not pressable, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <AppText variant="titleLarge" role="heading">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="labelLarge" isMuted>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable hitSlop={SPACING.md} onPress={() => action.onPress()}>
          <AppText variant="labelLarge" color="secondary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, rowGap: 0 },
});
