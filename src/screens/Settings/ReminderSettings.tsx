// SLOT
export const ReminderSettings = () => null;
