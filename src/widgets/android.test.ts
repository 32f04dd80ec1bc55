import { AppRegistry } from 'react-native';
import { habit } from '../../test/planRecords';
import { catchUp, openTestPhone } from '../../test/testPhone';
import { FIRST_DAY, snapshotIn, valuesOf, WIDGET_CASES } from '../../test/widgetCases';
import { storage } from '../services/storage/adapter';
import { palettes } from '../theme/palettes';
import { registerWidgets, widgets } from './adapter.android';

const mockValues = new Map();
const mockDrawn = {};
const mockPlaced = [
  { widgetName: 'HodieWidget', widgetId: 'small', width: 150, height: 180 },
  { widgetName: 'HodieWidget', widgetId: 'medium', width: 330, height: 180 },
];

jest.mock('../services/storage/adapter', () => ({
  storage: {
    get: async (key) => mockValues.get(key) ?? null,
    set: jest.fn(async (key, value) => mockValues.set(key, value)),
    remove: jest.fn(async (key) => mockValues.delete(key)),
  },
}));

// Only the native side is replaced: the library itself turns the components into what it draws.
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) => mockPlaced.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (trees, _name, id) => (mockDrawn[id] = trees),
  };
  return jest.requireActual('react-native-android-widget');
});

const smallWords = () => valuesOf('text', mockDrawn.small.light);

function runHeadlessTask() {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidgets();
  return register.mock.lastCall[1]()({ ...mockPlaced[0], widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(() => {
  mockValues.clear();
  jest.useFakeTimers({ now: new Date(`${FIRST_DAY}T09:00`) });
});
afterEach(() => jest.useRealTimers());

test.each(WIDGET_CASES)(
  '$mode, $size, $scheme',
  async ({ snapshot, size, scheme, link, words }) => {
    await widgets.show(snapshot);
    const tree = mockDrawn[size][scheme];
    expect(valuesOf('text', tree)).toEqual(words);
    expect(tree.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: link },
      accessibilityLabel: expect.stringContaining(words.at(-1)),
      backgroundColor: palettes[scheme].colors.card,
    });
  },
);

test('with the app closed overnight the widget shows the new day, and writes nothing', async () => {
  await widgets.show(snapshotIn('habits'));
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2025-06-16T00:20'));
  await runHeadlessTask();
  expect(smallWords()).toContain('0 of 2');
  expect([storage.set.mock.calls, storage.remove.mock.calls]).toEqual([[], []]);
});

test.each([
  ['has run out', () => jest.setSystemTime(new Date('2025-08-01T09:00'))],
  ["is in another version's shape", () => mockValues.set([...mockValues.keys()][0], '{"v":9}')],
])('a snapshot that %s gives way to the invitation', async (_, spoil) => {
  await widgets.show(snapshotIn('clock'));
  spoil();
  await runHeadlessTask();
  expect(smallWords()[0]).toBe('Hodie');
});

test('deleting everything during a write leaves no key, before and after the restart', async () => {
  let land;
  storage.set.mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => (land = resolve));
    mockValues.set(key, value);
  });
  const records = { habits: [habit('Walk', '2025-01-01')] };
  const app = await openTestPhone({ records, services: { widgets } });
  await app.habits.mark('walk', FIRST_DAY, 'done');
  const wiped = app.wipe();
  land();
  await wiped;
  app.leaveApp();
  await catchUp();
  expect([[...mockValues], smallWords()[0]]).toEqual([[], 'Hodie']);

  await app.restart();
  await runHeadlessTask();
  expect([[...mockValues, ...app.values], smallWords()[0]]).toEqual([[], 'Hodie']);
});
