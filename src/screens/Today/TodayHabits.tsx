// SLOT
export const TodayHabits = () => null;
