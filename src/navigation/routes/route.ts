import type { LazyScreen } from '../lazyScreen';

export interface Route {
  /** After `hodie://`, and the same on the web. */
  path: string;
  screen: LazyScreen;
  /** Details slide in from the right unless they say otherwise. */
  enters?: 'slide_from_bottom' | 'fade';
  /** Reachable before onboarding is finished too. */
  always?: boolean;
}

export type Routes<Params> = Record<keyof Params, Route>;
