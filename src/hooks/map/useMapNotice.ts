import { useNavigation } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import type { VenueCity } from '../../../domain/map/types';
import type { VenueCell } from '../../../domain/map/venueAreas';
import { zoomViewport } from '../../../domain/map/zoomViewport';
import { computeDistanceMeters } from '../../../domain/shared/coordinates';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import type { StateIllustrationName } from '../../components/artwork/StateIllustration';
import type { ButtonAction } from '../../components/ui/Button';
import { usePermission } from '../device/usePermission';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useFormatters } from '../i18n/useFormatters';
import type { Action } from '../useAction';
import type { MapCamera } from './useMapCamera';
import type { MapVenues } from './useMapVenues';
import { useReferencePosition } from './useReferencePosition';
import { useVenueCities } from './useVenueCities';

/** Explains why the map has no venue cards, with the actions that resolve it. */
export interface MapNotice {
  illustration: StateIllustrationName;
  title: string;
  message?: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
}

interface MapNoticeOptions {
  venues: MapVenues;
  camera: MapCamera;
  hasFilter: boolean;
  locateAction: Action<[]>;
  onClearFilter: () => void;
  onSearch: () => void;
  onShowCity: (city: VenueCity) => void;
}

export function useMapNotice({
  venues,
  camera,
  hasFilter,
  locateAction,
  onClearFilter,
  onSearch,
  onShowCity,
}: MapNoticeOptions): MapNotice | undefined {
  const { t } = useTranslation(['map', 'venues', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { formatDistance, formatCity } = useFormatters();
  const permission = usePermission('location');
  const hasOrigin = useReferencePosition() !== null;
  const { status, venueCount, matchingVenues, pinContent, resource } = venues;
  const { viewport } = camera;
  const cities = useVenueCities(status === 'venues' && venueCount === 0);

  function describeMissingOrigin(): MapNotice {
    const isDenied = permission.status === 'denied';
    return {
      illustration: 'location',
      title: t(isDenied ? 'location.offTitle' : 'location.title'),
      message: t('location.message'),
      action: { label: t('venues:suggest.chooseCity'), onPress: onSearch },
      secondaryAction: isDenied
        ? { label: t('common:openSettings'), onPress: permission.openSettings }
        : {
            label: t('location.allow'),
            onPress: locateAction.run,
            isBusy: locateAction.isRunning,
          },
    };
  }

  function describeFailure(reason: string): MapNotice {
    const isOffline = reason === 'offline';
    return {
      illustration: isOffline ? 'offline' : 'error',
      title: t(isOffline ? 'common:offlineTitle' : 'common:errorTitle'),
      message: getErrorMessage(reason),
      action: { label: t('common:retry'), onPress: resource.refresh },
    };
  }

  function describeCounts(cells: VenueCell[]): MapNotice {
    const [centralCell = viewport] = sortByDistance(cells, viewport);
    return {
      illustration: 'map',
      title: hasFilter
        ? t('dense.filterTitle')
        : t('dense.title', { count: venueCount }),
      message: t(hasFilter ? 'dense.filterMessage' : 'dense.message'),
      action: {
        label: t('dense.zoomIn'),
        icon: ZoomIn,
        onPress: () => camera.showViewport(zoomViewport(viewport, centralCell)),
      },
    };
  }

  function describeEmptyArea(): MapNotice {
    const suggestAction = {
      label: t('venues:suggest.title'),
      onPress: () =>
        navigation.navigate('SuggestVenue', { position: viewport }),
    };
    const [city] = sortByDistance(cities.data ?? [], viewport);
    if (!city) {
      return {
        illustration: 'map',
        title: t('empty.title'),
        action: suggestAction,
      };
    }
    return {
      illustration: 'map',
      title: t('empty.title'),
      message: t('empty.nearestCity', {
        city: formatCity(city),
        distance: formatDistance(computeDistanceMeters(viewport, city)),
      }),
      action: {
        label: t('empty.showCity', { city: formatCity(city) }),
        onPress: () => onShowCity(city),
      },
      secondaryAction: suggestAction,
    };
  }

  if (!hasOrigin) {
    return describeMissingOrigin();
  }
  if (status === 'failed' && resource.errorReason) {
    return describeFailure(resource.errorReason);
  }
  if (status === 'loading' || matchingVenues.length > 0) {
    return undefined;
  }
  if (pinContent.kind === 'counts') {
    return describeCounts(pinContent.cells);
  }
  if (venueCount === 0) {
    return describeEmptyArea();
  }
  return {
    illustration: 'search',
    title: t('noMatches.title'),
    message: t('noMatches.message', { count: venueCount }),
    action: { label: t('common:clearFilters'), onPress: onClearFilter },
  };
}
