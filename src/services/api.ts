// SLOT
export type Api = object;
export const createApi = (serverUrl: string): Api => ({ serverUrl });
