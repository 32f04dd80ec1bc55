// SLOT
import type { Downloads } from './types';

export const createDownloads = (_serverUrl: string): Downloads => ({ clear: async () => {} });
