import { useState } from 'react';
import {
  verifyPrintedCode,
  type CodeVerdict,
} from '../../../domain/business/venueCode';
import type { VenueCode } from '../../../domain/checkIn/qrPayload';
import { useServices } from '../../context/ServicesContext';

export function useCodeCheck(currentCode: VenueCode) {
  const { haptics } = useServices();
  const [verdict, setVerdict] = useState<CodeVerdict>();

  return {
    verdict,
    handleScan(payload: string) {
      const scanVerdict = verifyPrintedCode(payload, currentCode);
      haptics.playFeedback(scanVerdict === 'valid' ? 'success' : 'error');
      setVerdict(scanVerdict);
    },
    resumeScanning: () => setVerdict(undefined),
  };
}
