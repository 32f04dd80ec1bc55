import { useEffect, useState, type ComponentType } from 'react';
import { Page } from '../components/ui/Page';

export type LazyScreen = ComponentType & { preload(): Promise<void> };

/** Keeps a screen's code out of start-up. `React.lazy` would hold it back for at least 300 ms. */
export function lazyScreen(load: () => Promise<{ default: ComponentType }>): LazyScreen {
  let Loaded: ComponentType | undefined;

  async function preload() {
    Loaded ??= (await load()).default;
  }

  function Lazy() {
    const [waited] = useState(!Loaded);
    const [arrival, setArrival] = useState<{ error?: unknown }>();
    useEffect(() => {
      if (!waited) return;
      preload().then(
        () => setArrival({}),
        (error: unknown) => setArrival({ error }),
      );
    }, [waited]);
    if (arrival?.error) throw arrival.error;
    return Loaded ? <Loaded /> : <Page fixed>{null}</Page>;
  }

  return Object.assign(Lazy, { preload });
}

/** An area's screens load as one piece, because whatever two pieces share is loaded at start-up. */
export const lazyScreens =
  <Screens extends Record<keyof Screens, ComponentType>>(load: () => Promise<Screens>) =>
  (name: keyof Screens) =>
    lazyScreen(async () => ({ default: (await load())[name] }));
