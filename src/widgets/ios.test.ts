import { createWidget } from 'expo-widgets';
import { snapshotIn, valuesOf } from '../../test/widgetCases';
import { inZone } from '../../test/zones';
import { WIDGET_MODES } from '../rules/records/profile';
import { WIDGET_DAYS } from '../rules/widgetSnapshot';
import { registerWidgets, widgets } from './adapter.ios';

// The layout itself is run in test/builds/widgets.test.ts, as it comes out of the iOS bundle.
jest.mock('./IosWidget', () => ({ IosWidget: 'the layout' }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const timeline = () => registerWidgets().updateTimeline.mock.lastCall[0];
const firstWords = () => timeline().map(({ props }) => valuesOf('text', props.small)[0]);

test('with the app closed, the day turns at each local midnight, and ends in the invitation', async () => {
  await inZone('Asia/Tokyo', () => widgets.show(snapshotIn('clock')));
  expect(createWidget.mock.calls).toEqual([['HodieWidget', 'the layout']]);
  expect(timeline()[1].date).toEqual(new Date('2025-06-16T00:00+09:00'));
  expect(firstWords().slice(0, 2)).toEqual(['16,436', '16,435']);
  expect(firstWords().slice(WIDGET_DAYS)).toEqual(['Hodie']);
});

test.each(WIDGET_MODES)(
  'the %s entries fit a property list, and hold only that mode',
  async (mode) => {
    await widgets.show(snapshotIn(mode));
    const gaps = [];
    const text = JSON.stringify(timeline(), (key, value) => value ?? gaps.push(key));
    expect(gaps).toEqual([]);
    const marks = { clock: '16,436', quote: 'Seneca', habits: 'Walk' };
    expect(WIDGET_MODES.filter((each) => text.includes(marks[each]))).toEqual([mode]);
  },
);

test('clearing leaves only the invitation', async () => {
  await Promise.all([widgets.show(snapshotIn('habits')), widgets.clear()]);
  expect(firstWords()).toEqual(['Hodie']);
  expect(+timeline()[0].date).toBeLessThanOrEqual(Date.now());
});
