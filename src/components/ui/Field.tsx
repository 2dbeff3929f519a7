import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FieldProps {
  label: string;
  /** Replaces `hint` while set. */
  error?: string;
  hint?: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Takes an equal share of a `Row`. */
  isExpanded?: boolean;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isLabelHidden,
  isExpanded,
  children,
}: FieldProps & { children: ReactNode }) {
  useVoiceOverAnnouncement(error);

  return (
    <Stack gap="xs" isExpanded={isExpanded}>
      {!isLabelHidden && (
        <AppText variant="labelLarge" isMuted>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <Row gap="xs" align="flex-start">
          <Icon icon={CircleAlert} size={16} color="error" />
          <AppText
            variant="bodySmall"
            color="error"
            role="alert"
            aria-live="polite"
          >
            {error}
          </AppText>
        </Row>
      )}
      {!!hint && !error && (
        <AppText variant="bodySmall" isMuted>
          {hint}
        </AppText>
      )}
    </Stack>
  );
}
