import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import type { TimeZone } from './types';

const deviceZone = () => getCalendars()[0].timeZone;

// Hermes reads the zone once, and React Native never has it look again.
const zoneAtStart = deviceZone();

export const timeZone: TimeZone = {
  isStale: () => deviceZone() !== zoneAtStart,
  reload: () => reloadAppAsync('The time zone changed'),
};
