import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { listRowStyles } from './listRowStyles';
import { Row } from './Row';
import { Tag } from './Tag';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar, tile or thumbnail before the title. */
  leading?: ReactNode;
  value?: string;
  /** A highlighted count; hidden when 0. */
  badgeCount?: number;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner instead of `trailing` and the chevron, and ignores presses. */
  isBusy?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  badgeCount = 0,
  trailing,
  onPress,
  isDestructive,
  hasChevron = onPress !== undefined && !isDestructive,
  isDisabled,
  isBusy = false,
}: ListRowProps) {
  const { colors } = useAppTheme();
  const color = isDestructive ? 'error' : undefined;
  const isLargeText = useIsLargeText();
  const badge = badgeCount > 0 && (
    <Tag label={String(badgeCount)} tone="accent" />
  );
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <TitleBlock title={title} subtitle={subtitle} color={color}>
        {isLargeText && !!value && <AppText isMuted>{value}</AppText>}
        {isLargeText && badge && <Row>{badge}</Row>}
      </TitleBlock>
      {!isLargeText && !!value && (
        <AppText isMuted align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {!isLargeText && badge}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        trailing
      )}
      {hasChevron && !isBusy && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) {
    return <View style={listRowStyles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[listRowStyles.row, isDisabled && listRowStyles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
