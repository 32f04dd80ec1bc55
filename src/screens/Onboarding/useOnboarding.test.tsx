import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openTestCore } from '../../../test/testCore';
import { StoresContext } from '../../contexts/stores';
import { useOnboarding } from './useOnboarding';

async function reachReminderStep(reminders) {
  const stores = await openTestCore(() => ({ reminders }), { records: { profile: [] } });
  const { result } = renderHook(useOnboarding, {
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  act(() => result.current.birth.field('birthDate').onChange('1990-06-15'));
  await act(result.current.birth.submit);
  await act(result.current.lifespan.submit);
  return { result, stores };
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button steps back, and is left to the system on the first step", async () => {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const { result } = await reachReminderStep();
  for (const step of [1, 0]) {
    act(() => expect([...handlers].map((handler) => handler())).toEqual([true]));
    expect(result.current.step).toBe(step);
  }
  expect(handlers.size).toBe(0);
});

test('a permission request that fails is shown, and onboarding goes on', async () => {
  const { result, stores } = await reachReminderStep({
    requestPermission: () => Promise.reject(new Error('No notification service')),
  });
  await act(result.current.reminder.submit);
  expect(result.current.step).toBe(3);
  expect(stores.notices.getState().notice.text).toContain('No notification service');
});
