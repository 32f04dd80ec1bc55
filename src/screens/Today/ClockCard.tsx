// SLOT
export const ClockCard = () => null;
