import type { VenueCode } from '../../../domain/checkIn/qrPayload';
import type { CheckInResult } from '../../../domain/checkIn/types';
import { CheckInScreen } from '../../screens/checkIn/CheckInScreen';
import { RateVisitScreen } from '../../screens/checkIn/RateVisitScreen';
import { ScannerScreen } from '../../screens/checkIn/ScannerScreen';
import { StampResultScreen } from '../../screens/checkIn/StampResultScreen';
import { VenueReviewsScreen } from '../../screens/checkIn/VenueReviewsScreen';
import { VisitVenuePickerScreen } from '../../screens/checkIn/VisitVenuePickerScreen';
import type { PickedImage } from '../../services/imagePicker';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type CheckInParamList = {
  Scanner: { venueId: string } | undefined;
  CheckIn: Record<keyof VenueCode, string>;
  /** Without `visitId`, the rating is a check-in. */
  RateVisit: { venueId: string; visitId?: string };
  VisitVenuePicker: undefined;
  VenueReviews: { venueId: string };
  StampResult: { result: CheckInResult; photo?: PickedImage };
};

export const checkInRoutes: RouteTable<CheckInParamList> = {
  Scanner: {
    getComponent: () => ScannerScreen,
    path: 'scan',
    options: MODAL_OPTIONS,
  },
  CheckIn: {
    getComponent: () => CheckInScreen,
    path: 'check-in/:venueId/:version/:signature',
    options: { animation: 'fade' },
  },
  RateVisit: {
    getComponent: () => RateVisitScreen,
    path: 'venue/:venueId/rate',
    options: MODAL_OPTIONS,
  },
  VisitVenuePicker: {
    getComponent: () => VisitVenuePickerScreen,
    path: 'rate',
  },
  VenueReviews: {
    getComponent: () => VenueReviewsScreen,
    path: 'venue/:venueId/reviews',
  },
  StampResult: {
    getComponent: () => StampResultScreen,
    options: { animation: 'fade' },
  },
};
