import type { CheckInResult, Visit } from '../../../domain/checkIn/types';
import { createFakeCrypto } from '../../fakes/createFakeCrypto';
import { getSeedQrPayload } from '../../seed/checkIn/seedQrCodes';
import { getSeedVenue } from '../../seed/venues/seedVenueList';
import { waitUntilPageIdle } from '../createScenarioActions';
import type { Scenario } from '../scenario';
import { STAMP_ANIMATION_MS, stubCheckIn } from '../stubCheckIn';

const login = 'regular-drinker';
const venue = getSeedVenue('lantern-room');
const position = { lat: venue.lat, lon: venue.lon };
const SCANNER = { path: 'scan', login } as const;

function getQrPayload(venueId = venue.id, version?: number): string {
  return getSeedQrPayload(venueId, createFakeCrypto().computeHmacHex, version);
}

function createScanSteps(code: string): Scenario['steps'] {
  return ({ emitCode }) => emitCode(code);
}

function createResultScenario(
  name: string,
  visitFields: Partial<Visit>,
  resultFields: Partial<CheckInResult>,
): Scenario {
  return {
    ...SCANNER,
    name,
    position,
    async steps(actions) {
      await stubCheckIn(actions, visitFields, resultFields);
      await actions.emitCode(getQrPayload());
      await actions.page.waitForTimeout(STAMP_ANIMATION_MS);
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
    name: 'check-in-camera-error',
    async steps({ page }) {
      await page.evaluate(() => {
        const { ScannerView, crashReporter } = window.preview.services;
        // The preview logs each report as a console error, which would fail the capture.
        crashReporter.reportError = () => {};
        ScannerView.emitError(new Error('The camera is in use'));
      });
      await waitUntilPageIdle(page);
    },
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
    name: 'check-in-no-position',
    position: null,
    steps: createScanSteps(getQrPayload()),
  },
  {
    ...SCANNER,
    name: 'check-in-approximate',
    position: { ...position, accuracyMeters: 3000 },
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
];
