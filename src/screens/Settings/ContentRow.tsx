// SLOT
export const ContentRow = () => null;
