// SLOT
export type Network = object;
export const network: Network = {};
