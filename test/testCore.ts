import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/fakes/billing';
import { createMemoryStorage, withFaults } from '../dev/fakes/storage';
import { sampleProfile } from '../dev/sample/sampleRecords';
import { createCore } from '../src/stores/core';
import { openDatabase } from '../src/stores/storage/database';
import { fromStoredValues, toStoredValues } from './storedData';

function createSignal() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fire: () => listeners.forEach((listener) => listener()),
  };
}

/**
 * The core on storage in memory, for a store's unit tests. `build(core)` returns the stores under
 * test. Pass an earlier run's `values` to restart on them, and `services` for further stand-ins.
 */
export async function openTestCore(build, { records = {}, values, services = {} } = {}) {
  values ??= new Map(await toStoredValues({ profile: [sampleProfile()], ...records }));
  const [returning, leaving, hiding] = [createSignal(), createSignal(), createSignal()];
  const all = {
    storage: withFaults(createMemoryStorage(values)),
    lifecycle: { onReturn: returning.on, onLeave: leaving.on, onBackground: hiding.on },
    billing: createFakeBilling(),
    newId: randomUUID,
    ...services,
  };
  const core = createCore(all, await openDatabase(all.storage));
  const built = build(core);
  await core.database.loadForStart(core.calendar.getState().today);
  return {
    ...core,
    ...built,
    values,
    returnToApp: returning.fire,
    leaveApp: leaving.fire,
    hideApp: hiding.fire,
    stored: () => fromStoredValues(values),
  };
}
