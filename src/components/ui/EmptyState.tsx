import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import {
  StateIllustration,
  type StateIllustrationName,
} from '../artwork/StateIllustration';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Stack } from './Stack';

interface EmptyStateProps {
  illustration: StateIllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Smaller, for a section or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps) {
  const buttonSize = isCompact ? 'small' : 'large';

  return (
    <Stack
      gap={isCompact ? 'md' : 'xl'}
      align="center"
      style={[styles.state, !isCompact && styles.fullHeight]}
    >
      <StateIllustration name={illustration} size={isCompact ? 112 : 200} />
      <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.text}>
        <AppText
          variant={isCompact ? 'titleLarge' : 'headlineSmall'}
          role="heading"
          align="center"
        >
          {title}
        </AppText>
        {!!message && (
          <AppText
            variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
            isMuted
            align="center"
          >
            {message}
          </AppText>
        )}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="sm" align="center" style={styles.text}>
          {action && <Button {...action} size={buttonSize} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant="text" size={buttonSize} />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { padding: SPACING.md },
  fullHeight: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: SPACING.xxl,
    paddingBottom: 72,
  },
  text: { width: '100%', maxWidth: 340 },
});
