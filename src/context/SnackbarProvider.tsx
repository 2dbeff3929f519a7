import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from '../components/ui/Snackbar';
import { SnackbarContext, type SnackbarOptions } from './SnackbarContext';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [registrations, setRegistrations] = useState<{ offset: number }[]>([]);

  const controller = useMemo(
    () => ({
      showSnackbar: setSnackbar,
      registerOffset(offset: number) {
        const registration = { offset };
        setRegistrations(current => [...current, registration]);
        return () =>
          setRegistrations(current =>
            current.filter(other => other !== registration),
          );
      },
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={controller}>
      <View style={styles.content}>{children}</View>
      {snackbar && (
        <Snackbar
          key={snackbar.message}
          {...snackbar}
          bottomOffset={Math.max(
            0,
            ...registrations.map(({ offset }) => offset),
          )}
          onDismiss={() => setSnackbar(null)}
        />
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
