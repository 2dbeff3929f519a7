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

  return (
    <ContentColorContext value={content}>
      <Row
        aria-live="polite"
        style={[styles.banner, { backgroundColor: container }]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <Stack gap="none" isExpanded>
          {!!title && <AppText variant="labelLarge">{title}</AppText>}
          <AppText role={tone === 'error' ? 'alert' : undefined}>
            {message}
          </AppText>
        </Stack>
        {action && (
          <Touchable
            hitSlop={SPACING.md}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText
              variant="labelLarge"
              align="right"
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </ContentColorContext>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.medium },
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
