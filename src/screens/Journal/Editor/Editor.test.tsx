import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openTestCore } from '../../../../test/testCore';
import { StoresContext } from '../../../contexts/stores';
import { newEntry } from '../../../rules/records/entry';
import { Editor } from './Editor';

const Stack = createNativeStackNavigator();
const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 300 } }),
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a phone's keyboard takes the place of the mood and tags, and unmounting saves", async () => {
  const app = await openTestCore(() => ({}));
  const opened = newEntry({ id: 'entry' });
  render(
    <StoresContext value={app}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="NewEntry">{() => <Editor opened={opened} autoFocus />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </StoresContext>,
  );

  await keyboard('keyboardWillShow');
  fireEvent.changeText(screen.getByLabelText('Entry text'), 'Typed on a phone');
  expect(screen.getByRole('button', { name: 'Done' })).toBeTruthy();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);

  await keyboard('keyboardWillHide');
  expect(screen.getAllByRole('radio')).toHaveLength(5);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect((await app.stored()).entries).toMatchObject([{ body: 'Typed on a phone' }]);
}, 180_000);
