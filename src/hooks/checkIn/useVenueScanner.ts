import { useState } from 'react';
import { parseQrPayload } from '../../../domain/checkIn/qrPayload';
import { useServices } from '../../context/ServicesContext';
import { useReplaceScreen } from './useReplaceScreen';

/** `venueId` is the venue that the scanner was opened from, if any. */
export function useVenueScanner(venueId: string | undefined) {
  const { haptics } = useServices();
  const replaceScreen = useReplaceScreen();
  const [hasInvalidCode, setHasInvalidCode] = useState(false);

  return {
    hasInvalidCode,
    handleScan(payload: string) {
      const code = parseQrPayload(payload);
      haptics.playFeedback(code ? 'selection' : 'error');
      setHasInvalidCode(!code);
      if (code) {
        replaceScreen('CheckIn', { ...code, version: String(code.version) });
      }
    },
    openRating() {
      if (venueId) {
        replaceScreen('RateVisit', { venueId });
      } else {
        replaceScreen('VisitVenuePicker', undefined);
      }
    },
  };
}
