import { getNextCountedAt } from '../../../domain/checkIn/checkInRules';
import { planVisit } from '../../../domain/checkIn/planVisit';
import type { CheckInResult, Visit } from '../../../domain/checkIn/types';
import { createFakeCrypto } from '../../fakes/createFakeCrypto';
import { buildMilesEvents } from '../../seed/checkIn/buildSeedVisits';
import { getSeedQrPayload } from '../../seed/checkIn/seedQrCodes';
import { getSeedVenue } from '../../seed/venues/seedVenueList';
import type { Scenario } from '../scenario';

const login = 'regular-drinker';
const venue = getSeedVenue('lantern-room');
const position = { lat: venue.lat, lon: venue.lon };
const SCANNER = { path: 'scan', login } as const;
const RATE_VISIT = { path: 'venue/lantern-room/rate', login } as const;

function getQrPayload(venueId = venue.id, version?: number): string {
  return getSeedQrPayload(venueId, createFakeCrypto().computeHmacHex, version);
}

function createScanSteps(code: string): Scenario['steps'] {
  return ({ emitCode }) => emitCode(code);
}

/** Answers the `checkIn` call in the browser, so that a capture leaves the seeded passport unchanged. */
function createResultScenario(
  name: string,
  visitFields: Partial<Visit>,
  resultFields: Partial<CheckInResult>,
): Scenario {
  const records = planVisit({
    visitId: 'sample',
    userId: login,
    venue,
    position,
    method: 'qr',
    now: Date.now(),
    visitedVenue: undefined,
    stamp: undefined,
  });
  const visit = { ...records.visit, ...visitFields };
  const result: CheckInResult = {
    visit,
    stamp: records.stamp,
    curatedStamp: null,
    isNewVisit: true,
    visitIdToRate: visit.id,
    nextCountedAt: getNextCountedAt(records.visitedVenue),
    milesEvents: buildMilesEvents(visit),
    miles: 1240,
    newBadgeCodes: [],
    ...resultFields,
  };
  return {
    ...SCANNER,
    name,
    position,
    async steps({ page, emitCode }) {
      await page.route(
        '**/checkIn',
        route => route.fulfill({ json: { result } }),
        { times: 1 },
      );
      await emitCode(getQrPayload());
      await page.waitForTimeout(1500);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'check-in-choice',
    path: 'venue/lantern-room',
    login,
    steps: ({ pressText, t }) => pressText(t('checkIn:checkIn')),
  },
  { ...SCANNER, name: 'check-in-scanner' },
  {
    ...SCANNER,
    name: 'check-in-foreign-code',
    steps: createScanSteps('https://example.com/menu'),
  },
  {
    ...SCANNER,
    name: 'check-in-camera-denied',
    permissions: { camera: 'denied' },
  },
  {
    ...SCANNER,
    name: 'check-in-too-far',
    steps: createScanSteps(getQrPayload()),
  },
  {
    ...SCANNER,
    name: 'check-in-replaced-code',
    steps: createScanSteps(getQrPayload(venue.id, 1)),
  },
  {
    ...SCANNER,
    name: 'check-in-not-vetted',
    steps: createScanSteps(getQrPayload('copper-kettle')),
  },
  {
    ...SCANNER,
    name: 'check-in-location-denied',
    permissions: { location: 'denied' },
    steps: createScanSteps(getQrPayload()),
  },
  {
    ...SCANNER,
    name: 'check-in-offline',
    connection: 'offline',
    steps: createScanSteps(getQrPayload()),
  },
  {
    ...SCANNER,
    name: 'check-in-progress',
    connection: 'stalled',
    steps: createScanSteps(getQrPayload()),
  },
  {
    ...SCANNER,
    name: 'check-in-guest',
    login: 'guest',
    steps: createScanSteps(getQrPayload()),
  },
  createResultScenario('check-in-stamp', {}, { newBadgeCodes: ['fiveCities'] }),
  createResultScenario(
    'check-in-stamp-new-level',
    { hasCreatedStamp: false },
    { miles: 1615 },
  ),
  createResultScenario(
    'check-in-stamp-repeat',
    { hasCreatedStamp: false, isCounted: false },
    {},
  ),
  { name: 'check-in-venue-picker', path: 'rate', login },
  { ...RATE_VISIT, name: 'check-in-rate' },
  {
    ...RATE_VISIT,
    name: 'check-in-rate-filled',
    height: 1300,
    async steps({ pressText, fillField, t }) {
      await pressText(t('common:stars', { count: 5 }));
      await pressText(t('checkIn:highlights.coffee'));
      await pressText('Guji Hambela');
      await fillField(
        t('checkIn:rate.comment'),
        'The Guji tastes like blueberry jam.',
      );
      await pressText(t('checkIn:photo.add'));
      await pressText(t('checkIn:photo.choose'));
    },
  },
  {
    ...RATE_VISIT,
    name: 'check-in-rate-too-far',
    async steps({ pressText, t }) {
      await pressText(t('common:stars', { count: 4 }));
      await pressText(t('checkIn:rate.submitOnSite'));
    },
  },
  { name: 'check-in-reviews', path: 'venue/lantern-room/reviews' },
  {
    name: 'check-in-reviews-error',
    path: 'venue/lantern-room/reviews',
    connection: 'offline',
  },
  { name: 'check-in-reviews-empty', path: 'venue/depot-seven/reviews' },
  { name: 'check-in-rate-loading', ...RATE_VISIT, connection: 'stalled' },
  { name: 'check-in-rate-missing', path: 'venue/unknown/rate', login },
  {
    name: 'check-in-venue-picker-empty',
    path: 'rate',
    login,
    position: { lat: 49.195, lon: 16.608 },
  },
  {
    name: 'check-in-venue-picker-denied',
    path: 'rate',
    login,
    permissions: { location: 'denied' },
  },
];
