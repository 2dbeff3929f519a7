import { startStore } from '../../src/store/startStore';
import { prepareServices, type DeviceOptions } from './prepareServices';
import { registerTeardown } from './teardown';
import { closeClient } from './users';

/** Starts the session, the write queue and sync without React, as `launchApp` does with it. */
export async function launchStore(options: DeviceOptions = {}) {
  const { device, services } = await prepareServices(options);
  const { store, stopStore } = await startStore(services);

  async function killApp(): Promise<void> {
    stopStore();
    await closeClient(services.firebase);
  }

  registerTeardown(killApp);
  return { store, device, client: services.firebase, killApp };
}
