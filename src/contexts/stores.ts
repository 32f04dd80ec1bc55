import { createContext, use } from 'react';
import type { Stores } from '../stores';

export const StoresContext = createContext<Stores | null>(null);

/** Closes the stores and opens them anew, as a fresh start of the app would. */
export const RestartContext = createContext<() => void>(() => {
  throw new Error('There is no app to restart');
});

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('The stores are not open');
  return stores;
}
