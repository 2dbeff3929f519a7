import {
  STREET_SPAN_METERS,
  createViewport,
  normalizeCoordinates,
} from '../../../domain/map/viewport';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PositionPicker } from './PositionPicker';

interface PinStepProps {
  title: string;
  confirmLabel: string;
  /** Defaults to the user's position or the map's last city. */
  initialPosition?: Coordinates;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: (position: Coordinates) => void;
}

/** A whole screen on which the user places a pin. */
export function PinStep({
  title,
  confirmLabel,
  initialPosition,
  isBusy,
  errorMessage,
  onConfirm,
}: PinStepProps) {
  const camera = useMapCamera(
    initialPosition && createViewport(initialPosition, STREET_SPAN_METERS),
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={confirmLabel}
            isBusy={isBusy}
            onPress={() => onConfirm(normalizeCoordinates(camera.viewport))}
          />
        </>
      }
    >
      <PositionPicker camera={camera} />
    </Screen>
  );
}
