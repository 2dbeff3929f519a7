import type { MapStyleElement } from 'react-native-maps';
import { getBasemapColors } from '../../theme/basemapColors';
import type { AppTheme } from '../../theme/theme';

/** Applies the theme's colours and hides Google's own cafés. A later rule overrides an earlier one. */
export function buildGoogleMapStyle(theme: AppTheme): MapStyleElement[] {
  const { land, street, avenue, park, water } = getBasemapColors(theme);
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: theme.colors.onSurfaceVariant }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: street }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: park }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: avenue }],
    },
    {
      featureType: 'road.local',
      elementType: 'geometry',
      stylers: [{ color: street }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: water }],
    },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: theme.colors.outline }],
    },
  ];
}
