import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, Linking } from 'react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeDeviceLock } from '../../dev/fakes/deviceLock';
import { createFakeReminders } from '../../dev/fakes/reminders';
import { createMemoryStorage, withFaults } from '../../dev/fakes/storage';
import { createFakeWidgets } from '../../dev/fakes/widgets';
import { App } from '../../src/App';
import { createRealServices } from '../../src/realServices';
import * as crashes from '../../src/rules/crashReport';
import { fromStoredValues, toStoredValues } from '../storedData';

/** Takes the phone's side of one of React Native's emitters. */
function emitterOf(module) {
  const listeners = new Set();
  module.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => [...listeners].forEach((listener) => listener(event));
}

const [emitAppState, emitLink] = [AppState, Linking].map(emitterOf);

// Whatever an error boundary or an action catches is logged through this.
const crashReport = jest.spyOn(crashes, 'crashReport');
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

function textOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node?.type === 'Text' ? [] : [...(node?.children ?? [])].flatMap(textOutsideText);
}

/** Lets time pass, and fails on whatever went wrong meanwhile. */
export async function wait(ms = 100) {
  // React holds back its renders until `act` ends, and each may start more work.
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
  const [crash] = crashReport.mock.calls;
  if (crash) throw crash[0];
  expect(consoleError.mock.calls).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
}

export async function happen(event) {
  await act(async () => void event());
  await wait();
}

export const openLink = (url) => happen(() => emitLink({ url }));
export const becomeState = (state) => happen(() => emitAppState(state));

export function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  return wait();
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return wait();
}

/** Starts the app on `records`, or on the `values` that an earlier run left in storage. */
export async function openApp({ records = {}, values, link = null } = {}) {
  values ??= new Map(await toStoredValues(records));
  const services = {
    ...createRealServices(undefined),
    // Nobody signs in, so nothing is asked of it.
    api: {},
    storage: withFaults(createMemoryStorage(values)),
    newId: randomUUID,
    billing: createFakeBilling({ paid: !!records.profile }),
    reminders: createFakeReminders(),
    widgets: createFakeWidgets(),
    deviceLock: createFakeDeviceLock(),
  };
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App services={services} />);
  await wait();
  return { services, values, stored: () => fromStoredValues(values) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2025-06-16T09:00:00') });
  jest.clearAllMocks();
});
