import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { LINK_PREFIX } from '../../domain/shared/links';
import { prepareServices, type DeviceOptions } from './prepareServices';
import { registerTeardown } from './teardown';
import { closeClient } from './users';

interface LaunchOptions extends DeviceOptions {
  /** A deep link to open, without the scheme. */
  path?: string;
}

/**
 * Renders the whole app on fake device services and the emulators.
 * To restart it, call `killApp` and launch again with the same `device`.
 */
export async function launchApp({
  path,
  ...deviceOptions
}: LaunchOptions = {}) {
  const { device, services } = await prepareServices(deviceOptions);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? LINK_PREFIX + path : null);
  const { unmount } = render(<App services={services} />);
  // Restores the stored state, which the fake storage does in microtasks.
  await act(async () => {});

  async function killApp(): Promise<void> {
    await act(async () => unmount());
    await closeClient(services.firebase);
  }

  registerTeardown(killApp);
  return { device, client: services.firebase, killApp };
}
