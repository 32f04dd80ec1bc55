// SLOT
export const LockControls = () => null;
