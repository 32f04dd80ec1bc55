// SLOT
export const AccountRows = () => null;
