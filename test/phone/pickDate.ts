import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { noonOf } from '../../src/rules/days';
import { happen, press } from './openApp';

/** Opens a date field, and answers as the native picker does. */
export async function pickDate(label, day) {
  const moment = noonOf(day);
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(moment);
    return press(label);
  }
  await press(label);
  const wheels = screen.UNSAFE_getByType('RNDateTimePicker');
  await happen(() => wheels.props.onChange({ nativeEvent: { timestamp: moment.getTime() } }));
  await press('Done');
}
