import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './types';

const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  availability: async () =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : 'ready',

  confirmOwner: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,

  hidePreview(hidden) {
    if (Platform.OS === 'ios')
      return hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    // One flag hides the preview on Android, and it stops screenshots too.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
