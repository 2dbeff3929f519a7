import { pick } from 'es-toolkit';
import type { CatalogBeanInput } from '../../domain/business/catalogBean';
import type { ClaimDetails } from '../../domain/business/claims';
import type { EventDetails } from '../../domain/events/types';
import { buildEvent } from './venueBuilders';

export const CLAIM_DETAILS: ClaimDetails = {
  claimantName: 'Eva Horak',
  contact: 'eva@corner.example',
  message: 'I am named on the website.',
};

export const BEAN_INPUT: CatalogBeanInput = {
  name: 'Kayon Mountain',
  roasterName: 'Far Away Roasters',
  origin: 'ET',
  process: 'washed',
  roast: 'light',
  notes: ['lemon', 'jasmine'],
  acidity: null,
  body: null,
  sweetness: null,
  glossaryTermIds: [],
};

export function buildEventDetails(): EventDetails {
  return pick(buildEvent(), [
    'kind',
    'title',
    'description',
    'startsAt',
    'endsAt',
  ]);
}
