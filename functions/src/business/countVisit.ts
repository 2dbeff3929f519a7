import type { Visit } from '../../../domain/checkIn/types';
import { defineActivityTrigger } from './venueDays';

export const countVisit = defineActivityTrigger<Visit>('visits', visit =>
  visit.isCounted && !visit.isByOwner
    ? { visitCount: 1, stampCount: visit.hasCreatedStamp ? 1 : 0 }
    : {},
);
