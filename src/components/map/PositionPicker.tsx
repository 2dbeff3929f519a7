import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  NEIGHBORHOOD_SPAN_METERS,
  STREET_SPAN_METERS,
  createViewport,
} from '../../../domain/map/viewport';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera } from '../../hooks/map/useMapCamera';
import { NO_MAP_INSETS } from '../../services/mapView';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Stack } from '../ui/Stack';
import { CityPickerSheet } from './CityPickerSheet';

const PIN_SIZE = 48;

/** Fills its parent with a map that moves under a fixed pin. The position is the camera's centre. */
export function PositionPicker({ camera }: { camera: MapCamera }) {
  const { t } = useTranslation(['venues', 'map']);
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { MapView } = useServices();
  const { userPosition } = camera.mapProps;
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  return (
    <>
      <AppText variant="bodyLarge" isMuted>
        {t('movePin')}
      </AppText>
      <View style={styles.frame}>
        <MapView {...camera.mapProps} insets={NO_MAP_INSETS} markers={[]} />
        <View style={styles.pin}>
          <MapPinIcon
            size={PIN_SIZE}
            strokeWidth={1.5}
            color={colors.surfaceContainerLowest}
            fill={colors.accent}
          />
        </View>
        <Stack style={styles.controls}>
          <IconButton
            isFloating
            icon={Search}
            label={t('suggest.chooseCity')}
            onPress={() => setIsCityPickerOpen(true)}
          />
          {userPosition && (
            <IconButton
              isFloating
              icon={LocateFixed}
              label={t('map:locate')}
              onPress={() =>
                camera.showViewport(
                  createViewport(userPosition, STREET_SPAN_METERS),
                )
              }
            />
          )}
        </Stack>
      </View>
      {isCityPickerOpen && (
        <CityPickerSheet
          onSelect={city =>
            camera.showViewport(createViewport(city, NEIGHBORHOOD_SPAN_METERS))
          }
          onClose={() => setIsCityPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.extraLarge,
    backgroundColor: colors.surfaceContainerHigh,
  },
  // Puts the pin's tip, not its middle, on the map's centre.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: spacing.xs - PIN_SIZE,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
