// Expo's runtime must be installed before any Expo module is evaluated.
import 'expo';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createEmulatorClient } from '../emulators/createEmulatorClient';
import { DEVELOPMENT_SUITE } from '../emulators/emulatorSuites';
import { createFakeServices } from '../fakes/createFakeServices';
import { forwardServerNotifications } from '../fakes/forwardServerNotifications';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { storeRefusedWrites } from '../storeRefusedWrites';
import { storeSession } from '../storeSession';
import { storeSettings } from '../storeSettings';
import { applyFontScale } from './applyFontScale';
import { createConnectionControl } from './createConnectionControl';
import { failStorageReads } from './failStorageReads';
import { findLayoutProblems } from './findLayoutProblems';
import { parsePhoneUrl, type PreviewSettings } from './previewSettings';
import { startSystemBarUpdates } from './startSystemBarUpdates';
import { stubCallables } from './stubCallables';
import { waitUntilIdle } from './waitUntilIdle';

/** The app reads the permissions and the position again when it returns to the foreground. */
function simulateReturnToApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

async function startPhone(settings: PreviewSettings): Promise<void> {
  const firebase = createEmulatorClient({
    suite: DEVELOPMENT_SUITE,
    databaseId: settings.databaseId,
  });
  const services = { ...createFakeServices(), firebase };
  // First, so that the connection control also stalls or fails a stubbed callable.
  stubCallables(settings.callableReplies);
  const { activity, setConnection } = createConnectionControl(
    firebase.firestore,
    services.network,
  );

  async function setLogin(login: PreviewSettings['login']): Promise<void> {
    await signOut(firebase.auth);
    if (login !== 'guest') {
      await signInWithEmailAndPassword(
        firebase.auth,
        TEST_LOGINS[login].email,
        TEST_PASSWORD,
      );
    }
  }

  function setPermissions(permissions: PreviewSettings['permissions']): void {
    Object.assign(services.permissions.statuses, permissions);
    simulateReturnToApp();
  }

  function setPosition(position: PreviewSettings['position']): void {
    services.location.setPosition(position);
    simulateReturnToApp();
  }

  applyFontScale(settings.fontScale);
  startSystemBarUpdates();
  services.crashReporter.reportError = error => console.error(error);
  forwardServerNotifications(services.push, firebase);
  setPosition(settings.position);
  setPermissions(settings.permissions);
  await storeSettings(services.storage, {
    language: settings.language,
    hasCompletedOnboarding: settings.isOnboarded,
  });
  if (settings.login !== 'guest') {
    const { email, displayName } = TEST_LOGINS[settings.login];
    await storeSession(services.storage, {
      userId: settings.login,
      contact: email,
      displayName,
    });
    await storeRefusedWrites(
      services.storage,
      settings.login,
      settings.refusedWrites,
    );
  }
  if (!settings.isStorageReadable) {
    failStorageReads(services.storage);
  }
  await setLogin(settings.login);
  await setConnection(settings.connection);

  // In a browser, React Navigation reads the deep link from the page's path.
  history.replaceState(null, '', `/${settings.path}`);
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
  window.preview = {
    services,
    setLogin,
    setPermissions,
    setPosition,
    setConnection,
    addCallableReplies(replies) {
      Object.assign(settings.callableReplies, replies);
    },
    findLayoutProblems,
    waitUntilIdle: timeoutMs => waitUntilIdle(activity, timeoutMs),
  };
}

window.whenPreviewStarted = startPhone(parsePhoneUrl(location.href));
