// SLOT
export const TasksDue = () => null;
