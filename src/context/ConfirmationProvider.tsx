import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import {
  ConfirmationContext,
  type ConfirmationOptions,
} from './ConfirmationContext';

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** Needs a `BottomSheetModalProvider` ancestor. */
export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('common');
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const controller = useMemo(
    () => ({
      requestConfirmation: (options: ConfirmationOptions) =>
        new Promise<boolean>(resolve => setRequest({ ...options, resolve })),
    }),
    [],
  );

  // A request that another one replaces counts as cancelled.
  useEffect(() => () => request?.resolve(false), [request]);

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={controller}>
      {children}
      {request && (
        <Sheet
          isOpen
          title={request.title}
          onClose={() => settleRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                tone={request.isDestructive ? 'error' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('cancel')}
                variant="tonal"
                tone="neutral"
                onPress={() => settleRequest(false)}
              />
            </>
          }
        >
          {!!request.message && (
            <AppText variant="bodyLarge" isMuted>
              {request.message}
            </AppText>
          )}
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
