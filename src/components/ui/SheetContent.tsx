import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useSnackbarOffset } from '../../context/SnackbarContext';
import { SPACING, type SpacingToken } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SHEET_HANDLE_HEIGHT } from './SheetModal';
import { Stack } from './Stack';

const CLOSE_BUTTON_SIZE = 36;

// The handle and a strip of the backdrop stay visible below the status bar.
const TOP_CLEARANCE = 40;
// A snackbar of three lines fits above a sheet that leaves this much of the maximum height.
const SNACKBAR_CLEARANCE = 120;

export interface SheetContentProps {
  title: string;
  onClose: () => void;
  /** A text button beside the title, such as Reset. */
  action?: ButtonAction;
  /** Pinned below the title, such as a `SearchField`. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Full height whatever the content, for a long or searchable list. */
  isTall?: boolean;
  /** Set to false in a tall sheet whose child is a `VirtualList`. */
  isScrollable?: boolean;
  gap?: SpacingToken;
  children?: ReactNode;
}

export function SheetContent({
  title,
  onClose,
  action,
  header,
  footer,
  isTall,
  isScrollable = true,
  gap = 'md',
  children,
}: SheetContentProps) {
  const { t } = useTranslation('common');
  const safeArea = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - safeArea.top - TOP_CLEARANCE;
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const paddingBottom = Math.max(
    keyboardHeight + SPACING.md,
    safeArea.bottom + SPACING.xs,
  );
  const [footerHeight, setFooterHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(maxHeight);
  const footerOffset = footer ? footerHeight + safeArea.bottom + SPACING.sm : 0;
  // `sheetHeight` includes the keyboard, which a snackbar also adds to its offset.
  useSnackbarOffset(
    maxHeight - sheetHeight >= SNACKBAR_CLEARANCE
      ? sheetHeight - keyboardHeight + SHEET_HANDLE_HEIGHT
      : footerOffset,
  );

  return (
    <Stack
      onAccessibilityEscape={onClose}
      onLayout={event => setSheetHeight(event.nativeEvent.layout.height)}
      style={[{ maxHeight, paddingBottom }, isTall && { height: maxHeight }]}
    >
      <Row align="flex-start" hasGutter>
        <Row
          justify="space-between"
          isWrapping
          isExpanded
          style={styles.titleRow}
        >
          <AppText variant="headlineSmall" role="heading">
            {title}
          </AppText>
          {action && (
            <Button
              {...action}
              variant="text"
              size="small"
              style={styles.action}
            />
          )}
        </Row>
        <IconButton
          icon={X}
          label={t('close')}
          size={CLOSE_BUTTON_SIZE}
          onPress={onClose}
        />
      </Row>
      {!!header && <Stack hasGutter>{header}</Stack>}
      {!!children && isScrollable && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={!isTall && styles.contentSized}
        >
          <Stack gap={gap} hasGutter style={styles.scrollContent}>
            {children}
          </Stack>
        </ScrollView>
      )}
      {!isScrollable && (
        <Stack gap={gap} hasGutter isExpanded={isTall}>
          {children}
        </Stack>
      )}
      {!!footer && (
        <Stack
          gap="sm"
          hasGutter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: CLOSE_BUTTON_SIZE,
    alignContent: 'center',
    rowGap: 0,
    columnGap: SPACING.xl,
  },
  // Aligns the label with the title when the action wraps.
  action: { marginLeft: -SPACING.md, marginVertical: -SPACING.xs },
  // A scroll view grows by default, which makes Yoga stretch its parent to `maxHeight`.
  contentSized: { flexGrow: 0 },
  scrollContent: { paddingBottom: SPACING.md },
});
