import { createRealServices } from '../src/realServices';
import { createFakeBilling } from './fakes/billing';
import { createFakeDeviceLock } from './fakes/deviceLock';
import { createFakeReminders } from './fakes/reminders';
import { withFaults } from './fakes/storage';
import { createFakeWidgets } from './fakes/widgets';
import { setup } from './setup';
import { sharePlanWithServer } from './sharePlanWithServer';

const serverUrl = setup.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8787';
const real = createRealServices(serverUrl);

export const fakes = {
  storage: withFaults(real.storage, setup),
  billing: createFakeBilling(setup),
  reminders: createFakeReminders(setup),
  widgets: createFakeWidgets(),
  deviceLock: createFakeDeviceLock(setup),
};

export const services = sharePlanWithServer({ ...real, ...fakes }, fakes.billing, serverUrl);

// For browser tests, and for the console.
Object.assign(globalThis, { hodieFakes: fakes });
