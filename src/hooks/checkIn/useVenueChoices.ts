import { partition } from 'es-toolkit';
import { useEffect } from 'react';
import { findPositionFailure } from '../../../domain/checkIn/checkInRules';
import type { Venue } from '../../../domain/venues/types';
import { AppError } from '../../utils/errors';
import type { Resource } from '../data/resource';
import { usePermission } from '../device/usePermission';
import { usePosition } from '../device/usePosition';
import { useAction } from '../useAction';
import { useNearbyVenues } from '../venues/useNearbyVenues';

const MAX_VENUE_COUNT = 8;

export interface VenueChoices {
  /** The venues that the position, within its accuracy, allows a check-in at. Nearest first. */
  inRangeVenues: Venue[];
  outOfRangeVenues: Venue[];
}

/** Takes a new position, also after the permission is granted in Settings, and returns the venues around it. */
export function useVenueChoices() {
  const { position, requestPosition } = usePosition();
  const isLocationDenied = usePermission('location').status === 'denied';
  const nearbyVenues = useNearbyVenues();
  const {
    run: locateUser,
    isRunning,
    errorReason,
  } = useAction(
    async () => {
      if (!(await requestPosition())) {
        throw new AppError('noPosition');
      }
    },
    { isErrorInline: true },
  );

  useEffect(() => {
    if (!isLocationDenied) {
      locateUser();
    }
  }, [isLocationDenied, locateUser]);

  // Without a position, `nearbyVenues` surround the map's last city.
  function groupVenues(): VenueChoices | undefined {
    if (!position || isRunning || !nearbyVenues.data) {
      return undefined;
    }
    const [outOfRangeVenues, inRangeVenues] = partition(
      nearbyVenues.data.slice(0, MAX_VENUE_COUNT),
      venue => findPositionFailure(position, venue) === 'outOfRange',
    );
    return { inRangeVenues, outOfRangeVenues };
  }

  const choices: Resource<VenueChoices> = {
    ...nearbyVenues,
    data: groupVenues(),
  };

  return {
    choices,
    isLocationDenied,
    isPositionUnavailable: !position && errorReason !== undefined,
    locateUser,
  };
}
