// SLOT
export const RoutineCard = () => null;
