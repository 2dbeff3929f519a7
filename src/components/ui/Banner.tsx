import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { ContentColorContext } from './contentColor';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline notice. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: BannerProps) {
  const { container, content } = useAppTheme().tones[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : undefined);

  return (
    <ContentColorContext value={content}>
      <Row
        aria-live="polite"
        style={[styles.banner, { backgroundColor: container }]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <Row isWrapping isExpanded>
          <Stack gap="none" style={styles.text}>
            {!!title && <AppText variant="labelLarge">{title}</AppText>}
            <AppText role={tone === 'error' ? 'alert' : undefined}>
              {message}
            </AppText>
          </Stack>
          {action && (
            <Touchable hitSlop={SPACING.md} onPress={() => action.onPress()}>
              <AppText variant="labelLarge" style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Row>
      </Row>
    </ContentColorContext>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.medium },
  // The action wraps below the text when both do not fit on one line.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  actionLabel: { textDecorationLine: 'underline' },
});
