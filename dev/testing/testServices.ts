import type { Dependencies } from '@/lib/dependencies';
import type { Edit, RecordSet } from '@/lib/domain/records';
import { createServices, type Services } from '@/lib/store/services';

import {
  createTestDependencies,
  type TestDependencies,
  type TestDependencyOptions,
} from './createTestDependencies';

export const TEST_EMAIL = 'reviewer@example.com';

const runningServices = new Set<Services>();

afterEach(() => {
  runningServices.forEach((services) => services.stop());
  runningServices.clear();
});

/** Starts services that stop after the current test. Calling it again with the same dependencies is a relaunch. */
export async function startServices(dependencies: Dependencies): Promise<Services> {
  const services = createServices(dependencies);
  runningServices.add(services);
  await services.start();
  return services;
}

export interface SignedInDeviceOptions extends TestDependencyOptions {
  email?: string;
  /** Records that the account already has on the server. */
  records?: RecordSet;
}

export interface TestDevice {
  dependencies: TestDependencies;
  services: Services;
  server: TestDependencies['server'];
  getRecords(): RecordSet;
  getServerRecords(): RecordSet;
  saveEdits(edits: readonly Edit[]): Promise<void>;
  syncNow(): Promise<void>;
  /** Stops the services and starts new ones on the same storage. */
  relaunchApp(): Promise<void>;
}

/** Starts a device that is signed in to the in-memory server and has finished its first pull. */
export async function startSignedInDevice(options: SignedInDeviceOptions = {}): Promise<TestDevice> {
  const { email = TEST_EMAIL, records } = options;
  const dependencies = await createTestDependencies(options);
  const { server } = dependencies;
  if (records) server.accounts.getAccount(email).records.putRecords(records);

  const device: TestDevice = {
    dependencies,
    services: await startServices(dependencies),
    server,
    getRecords: () => device.services.records.getState().records,
    getServerRecords: () => server.accounts.getAccount(email).records.state.records,
    saveEdits: (edits) => device.services.records.getState().saveEdits(edits),
    syncNow: () => device.services.sync.getState().syncNow(),
    async relaunchApp() {
      device.services.stop();
      device.services = await startServices(dependencies);
    },
  };
  await device.services.session.getState().startSession(server.accounts.createSession(email));
  await device.syncNow();
  return device;
}
