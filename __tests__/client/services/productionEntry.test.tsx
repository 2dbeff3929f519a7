import '../../support/mockNativeLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { act, render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { storeSettings } from '../../../dev/storeSettings';
import { LANGUAGES } from '../../../domain/shared/languages';
import { createFirebaseClient } from '../../../src/api/createFirebaseClient';
import { readProductionSettings } from '../../../src/services/native/readProductionSettings';
import { pressControl } from '../../support/interactions';
import { registerTeardown } from '../../support/teardown';
import { createGuestClient } from '../../support/users';

// Points the production entry at the emulators.
jest.mock('../../../src/api/createFirebaseClient');

const REQUIRED_SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'demo-peaberry',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'web',
  GOOGLE_IOS_CLIENT_ID: 'ios',
  SUPPORT_EMAIL: 'hello@peaberry.test',
};
const INTL_MEMBERS_IN_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];
const { PluralRules: NodePluralRules, ListFormat: NodeListFormat } = Intl;

beforeAll(() => {
  Object.getOwnPropertyNames(Intl)
    .filter(name => !INTL_MEMBERS_IN_HERMES.includes(name))
    .forEach(name => delete Intl[name]);
});

beforeEach(() => {
  Object.assign(Config, REQUIRED_SETTINGS);
});

it('starts through index.js and opens every tab with only the Intl of Hermes', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.mocked(createFirebaseClient).mockImplementation(createGuestClient);
  await storeSettings(AsyncStorage, { hasCompletedOnboarding: true });

  require('../../../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  const { unmount } = render(<RootComponent />);
  registerTeardown(() => act(async () => unmount()));
  for (const tabName of ['Passport', 'Lab', 'Brew']) {
    await pressControl('tab', tabName);
  }

  expect(appName).toBe('Peaberry');
  expect(screen.getByRole('tab', { name: 'Brew' })).toBeSelected();
  expect(defineTask).toHaveBeenCalledTimes(1);
  expect(captureException).not.toHaveBeenCalled();
});

it.each([...LANGUAGES, 'en-US', 'de-AT', 'nb-NO'])(
  'polyfills the plural rules and lists of %s',
  locale => {
    require('../../../src/services/native/installPolyfills');
    const counts = [0, 1, 2, 5, 22, 1.5];
    const items = ['A', 'B', 'C'];

    expect(
      counts.map(count => new Intl.PluralRules(locale).select(count)),
    ).toEqual(counts.map(count => new NodePluralRules(locale).select(count)));
    expect(new Intl.ListFormat(locale).format(items)).toBe(
      new NodeListFormat(locale).format(items),
    );
  },
);

it.each(Object.keys(REQUIRED_SETTINGS))(
  'fails with the name of the missing setting %s',
  name => {
    Config[name] = ' ';

    expect(readProductionSettings).toThrow(name);
  },
);
