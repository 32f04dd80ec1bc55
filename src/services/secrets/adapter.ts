// SLOT
import type { Secrets } from './types';

export const secrets: Secrets = {};
