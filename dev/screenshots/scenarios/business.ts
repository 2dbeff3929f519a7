import { createFakeCrypto } from '../../fakes/createFakeCrypto';
import { getSeedQrPayload } from '../../seed/checkIn/seedQrCodes';
import type { Scenario } from '../scenario';

const login = 'venue-owner';
const BAR_PATH = 'business/lantern-room/bar';
const CODE_PATH = 'business/lantern-room/code';
const EVENTS_PATH = 'business/lantern-room/events';

export const scenarios: Scenario[] = [
  { name: 'business-home', login, path: 'business' },
  {
    name: 'business-switcher',
    login,
    path: 'business',
    steps: ({ pressText, t }) => pressText(t('business:switchVenue')),
  },
  {
    name: 'business-day',
    login,
    path: 'business',
    async steps({ page, pressText, t }) {
      await pressText(t('business:statistics.metrics.wantAlertCount'));
      await page.mouse.click(200, 250, { delay: 200 });
    },
  },
  { name: 'business-loading', login, path: 'business', connection: 'stalled' },
  { name: 'business-error', login, path: 'business', connection: 'failing' },
  { name: 'business-empty', login: 'new-drinker', path: 'business' },
  { name: 'business-guest', path: 'business' },
  { name: 'business-no-access', login: 'new-drinker', path: BAR_PATH },
  { name: 'business-bar-list', login, path: BAR_PATH },
  {
    name: 'business-bar-offline',
    login,
    path: BAR_PATH,
    async steps({ setConnection, pressText, t }) {
      await setConnection('offline');
      await pressText(t('business:bar.takeOff', { name: 'Guji Hambela' }));
    },
  },
  {
    name: 'business-bar-method',
    login,
    path: BAR_PATH,
    async steps({ fillField, pressText, t }) {
      await pressText(t('business:bar.add'));
      await fillField(t('beans:searchBeans'), 'Sidama Bensa');
      await pressText('Sidama Bensa');
    },
  },
  {
    name: 'business-bean-editor',
    login,
    path: BAR_PATH,
    height: 1750,
    async steps({ pressText, fillField, t }) {
      await pressText(t('business:bar.add'));
      await pressText(t('business:bean.add'));
      await fillField(t('venues:fields.name'), 'Guji Hambela natural');
      await fillField(t('venues:kinds.roaster'), 'North Slope');
      await fillField(
        t('beans:notes'),
        'Blueberries, jasmine & campfire songs',
      );
    },
  },
  { name: 'business-events', login, path: EVENTS_PATH },
  {
    name: 'business-event-editor',
    login,
    path: EVENTS_PATH,
    steps: ({ pressText }) => pressText('Pour-over basics'),
  },
  { name: 'business-recipes', login, path: 'business/lantern-room/recipes' },
  { name: 'business-details', login, path: 'business/lantern-room/details' },
  { name: 'business-code-card', login, path: CODE_PATH },
  {
    name: 'business-code-check',
    login,
    path: CODE_PATH,
    async steps({ pressText, emitCode, t }) {
      await pressText(t('business:code.verify'));
      await emitCode(
        getSeedQrPayload('lantern-room', createFakeCrypto().computeHmacHex),
      );
    },
  },
  {
    name: 'business-code-denied',
    login,
    path: CODE_PATH,
    permissions: { camera: 'denied' },
    steps: ({ pressText, t }) => pressText(t('business:code.verify')),
  },
  { name: 'business-mark', login, path: 'business/lantern-room/mark' },
  {
    name: 'business-claim',
    login: 'regular-drinker',
    path: 'venue/little-owl/claim',
  },
  {
    name: 'business-code-replace',
    login,
    path: CODE_PATH,
    steps: ({ pressText, t }) => pressText(t('business:code.replace')),
  },
  {
    name: 'business-event-cancel',
    login,
    path: EVENTS_PATH,
    async steps({ pressText, t }) {
      await pressText('Pour-over basics');
      await pressText(t('business:events.cancel'));
    },
  },
  { name: 'business-claim-guest', path: 'venue/little-owl/claim' },
];
