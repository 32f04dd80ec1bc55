// SLOT
export const AppLockRow = () => null;
