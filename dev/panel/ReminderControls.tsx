// SLOT
export const ReminderControls = () => null;
