import {
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
  createNavigatorFactory,
} from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { catchUp, openTestPhone } from '../../test/testPhone';
import { incomingLinks } from './incomingLinks';

const Stack = createNavigatorFactory(function RouteNames(props) {
  const { state, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Text testID="routes">{state.routes.map(({ name }) => name).join(' ')}</Text>
    </NavigationContent>
  );
})();

const screens = { Today: 'today', Clock: 'clock', Habit: 'habits/:id' };
const routes = () => screen.getByTestId('routes').props.children;
const tapReminder = (app) => app.services.reminders.tap({ message: { link: 'hodie://habits/1' } });

function mount(app) {
  const config = { initialRouteName: 'Today', screens };
  const links = incomingLinks({ ...app, zoneChange: { resume: () => null } });
  render(
    <NavigationContainer linking={{ prefixes: ['hodie://'], config, ...links }}>
      <Stack.Navigator>
        {Object.keys(screens).map((name) => (
          <Stack.Screen key={name} name={name} component={Text} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = (callback) => setTimeout(callback, 10);
  Linking.getInitialURL.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('a reminder that starts the app opens its screen, once', async () => {
  const app = await openTestPhone();
  tapReminder(app);
  await mount(app);
  expect(routes()).toBe('Today Habit');
  screen.unmount();
  await mount(app);
  await act(catchUp);
  expect(routes()).toBe('Today');
});

test.each([
  ['while the app is starting', 0],
  ['in the open app', 100],
])('a tap %s opens its screen', async (_, afterMs) => {
  const app = await openTestPhone();
  await mount(app);
  await act(() => jest.advanceTimersByTimeAsync(afterMs));
  act(() => tapReminder(app));
  await act(catchUp);
  expect(routes()).toBe('Today Habit');
});

test("a widget's link opens its screen on a slow cold start, and in the open app", async () => {
  const app = await openTestPhone();
  const slowly = new Promise((resolve) => setTimeout(resolve, 600, 'hodie://clock'));
  Linking.getInitialURL.mockReturnValue(slowly);
  await mount(app);
  await act(catchUp);
  expect(routes()).toBe('Today Clock');
  act(() => Linking.addEventListener.mock.lastCall[1]({ url: 'hodie://habits/1' }));
  expect(routes()).toMatch(/Habit$/);
});
