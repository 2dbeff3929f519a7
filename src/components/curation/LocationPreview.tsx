import { compact, noop } from 'es-toolkit';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createViewport,
  STREET_SPAN_METERS,
} from '../../../domain/map/viewport';
import {
  computeDistanceMeters,
  type Coordinates,
} from '../../../domain/shared/coordinates';
import { useServices } from '../../context/ServicesContext';
import { NO_MAP_INSETS, type MapMarker } from '../../services/mapView';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tones';
import { MapPin } from '../map/MapPin';

/** The preview spans this many times the distance between its two pins. */
const SPAN_RATIO = 3;

interface LocationPreviewProps {
  position: Coordinates;
  previousPosition?: Coordinates;
}

/** A map that does not move, with a pin at `position`. */
export function LocationPreview({
  position,
  previousPosition,
}: LocationPreviewProps) {
  const { t } = useTranslation(['venues', 'curation']);
  const styles = useStyles();
  const { MapView } = useServices();
  const distanceMeters = computeDistanceMeters(
    position,
    previousPosition ?? position,
  );

  const buildMarker = (
    { lat, lon }: Coordinates,
    tone: Tone,
    accessibilityLabel: string,
  ): MapMarker => ({
    lat,
    lon,
    key: tone,
    content: <MapPin tone={tone} icon={Coffee} />,
    zIndex: tone === 'accent' ? 1 : 0,
    accessibilityLabel,
    onPress: noop,
  });

  return (
    <View style={styles.frame}>
      <MapView
        key={`${position.lat},${position.lon}`}
        initialViewport={createViewport(
          position,
          Math.max(STREET_SPAN_METERS, SPAN_RATIO * distanceMeters),
        )}
        insets={NO_MAP_INSETS}
        markers={compact([
          previousPosition &&
            buildMarker(
              previousPosition,
              'neutral',
              t('curation:edits.current'),
            ),
          buildMarker(position, 'accent', t('fields.position')),
        ])}
        userPosition={null}
        onViewportChange={noop}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  frame: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.surfaceContainerHigh,
    pointerEvents: 'none',
  },
}));
