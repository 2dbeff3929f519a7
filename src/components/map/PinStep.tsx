import { useTranslation } from 'react-i18next';
import {
  STREET_SPAN_METERS,
  createViewport,
  normalizeCoordinates,
} from '../../../domain/map/viewport';
import { zoomViewport } from '../../../domain/map/zoomViewport';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PositionPicker } from './PositionPicker';

/** About 7 km. On a taller map the pin is too imprecise to confirm. */
const MAX_CONFIRMABLE_LAT_DELTA = 0.06;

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
  const { t } = useTranslation('map');
  const camera = useMapCamera(
    initialPosition && createViewport(initialPosition, STREET_SPAN_METERS),
  );
  const { viewport } = camera;

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          {viewport.latDelta > MAX_CONFIRMABLE_LAT_DELTA ? (
            <Button
              variant="tonal"
              label={t('dense.zoomIn')}
              onPress={() =>
                camera.showViewport(zoomViewport(viewport, viewport))
              }
            />
          ) : (
            <Button
              label={confirmLabel}
              isBusy={isBusy}
              onPress={() => onConfirm(normalizeCoordinates(viewport))}
            />
          )}
        </>
      }
    >
      <PositionPicker camera={camera} />
    </Screen>
  );
}
