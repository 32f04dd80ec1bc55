// SLOT
export const createFakeWidgets = () => ({ clear: async () => {} });
