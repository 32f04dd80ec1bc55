// SLOT
export type Secrets = object;
