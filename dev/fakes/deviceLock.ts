import { createStore } from 'zustand/vanilla';
import type { DeviceLock } from '../../src/services/deviceLock/types';
import type { DevSetup } from '../setup';

export function createFakeDeviceLock({ deviceLock = 'accepts' }: DevSetup = {}) {
  const state = createStore(() => ({
    refuses: deviceLock === 'refuses',
    noPasscode: deviceLock === 'absent',
    prompts: 0,
    previewHidden: false,
  }));
  const lock: DeviceLock = {
    availability: async () => (state.getState().noPasscode ? 'noPasscode' : 'ready'),
    async confirmOwner() {
      const { prompts, refuses, noPasscode } = state.getState();
      state.setState({ prompts: prompts + 1 });
      return !refuses && !noPasscode;
    },
    hidePreview: async (previewHidden) => state.setState({ previewHidden }),
  };
  return { ...lock, state };
}
