import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import {
  businessVenueSelected,
  selectBusinessVenueId,
} from '../../store/business/businessSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOverlaidList } from '../data/useOverlay';
import { useOwnedVenues } from './useOwnedVenues';

export function useSelectBusinessVenue(): (venueId: string) => void {
  const dispatch = useAppDispatch();
  return venueId => dispatch(businessVenueSelected(venueId));
}

/** Returns a function that opens Business on the venue `venueId`. */
export function useOpenBusiness(): (venueId: string) => void {
  const { navigate } = useNavigation();
  const selectVenue = useSelectBusinessVenue();

  return venueId => {
    selectVenue(venueId);
    navigate('Business', undefined, { pop: true });
  };
}

/** Returns the user's venues by name, and the one that Business shows. */
export function useBusinessVenue() {
  const selectedVenueId = useAppSelector(selectBusinessVenueId);
  const resource = useOverlaidList(useOwnedVenues(), 'venues');
  const venues = sortBy(resource.data ?? [], ['name']);

  return {
    resource,
    venues,
    venue: venues.find(({ id }) => id === selectedVenueId) ?? venues[0],
  };
}
