import { useAccessibilitySetting } from '../../../hooks/useAccessibilitySetting';

/** Whether the user works in a way that needs the controls to stay: here, with a screen reader. */
export const useNeedsControls = (): boolean => useAccessibilitySetting('screenReader');
