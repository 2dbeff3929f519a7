import Flashlight from 'lucide-react-native/icons/flashlight';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useQrCamera } from '../../hooks/device/useQrCamera';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ErrorBanner } from '../shell/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button, type ButtonAction } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PermissionDeniedState } from '../ui/PermissionDeniedState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Viewfinder } from './Viewfinder';

interface QrScannerProps {
  title?: string;
  hint: string;
  /** Shown under the viewfinder while scanning continues. */
  errorMessage?: string;
  isPaused?: boolean;
  /** Called once per distinct code, and again after a pause or a loss of focus. */
  onScan: (text: string) => void;
  /** Defaults to going back. */
  onClose?: () => void;
  /** How to continue without scanning. */
  fallbackAction?: ButtonAction;
}

/** A whole screen: the camera permission, the viewfinder and the torch. */
export function QrScanner({
  title,
  hint,
  errorMessage,
  isPaused = false,
  onScan,
  onClose,
  fallbackAction,
}: QrScannerProps) {
  const { t } = useTranslation(['checkIn', 'common']);
  const { ScannerView } = useServices();
  const camera = useQrCamera(onScan, isPaused);
  const { isTorchOn } = camera.viewProps;
  const headerProps = {
    title,
    navigationIcon: 'close',
    onBack: onClose,
  } as const;

  if (camera.isDenied) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <PermissionDeniedState
          illustration="camera"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
          onOpenSettings={camera.openSettings}
          alternativeAction={fallbackAction}
        />
      </Screen>
    );
  }
  if (camera.hasFailed) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <EmptyState
          illustration="camera"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
          action={{ label: t('common:retry'), onPress: camera.restartCamera }}
          secondaryAction={fallbackAction}
        />
      </Screen>
    );
  }
  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={t('scanner.torch')}
      variant={isTorchOn ? 'filled' : 'tonal'}
      isSelected={isTorchOn}
      onPress={camera.toggleTorch}
    />
  );
  return (
    <ThemeProvider appearance="dark">
      <Screen
        layout="fullBleed"
        header={<ScreenHeader {...headerProps} actions={torchButton} />}
        footer={
          fallbackAction && <Button {...fallbackAction} variant="tonal" />
        }
      >
        {camera.isGranted && <ScannerView {...camera.viewProps} />}
        <Viewfinder hasError={errorMessage !== undefined}>
          <ErrorBanner message={errorMessage} />
          <AppText variant="bodyLarge" align="center">
            {hint}
          </AppText>
        </Viewfinder>
      </Screen>
    </ThemeProvider>
  );
}
