import { useEffect } from 'react';
import { useStores } from '../contexts/stores';
import { routes } from './routes';
import { laterTabs } from './Tabs';

const idle = () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));

/** Once the first screen has painted, brings in history and the other screens' code. */
export function useLoadBehindToday() {
  const { database, activity } = useStores();
  useEffect(() => {
    const steps = [
      ...Object.values(laterTabs).map((screen) => screen.preload),
      database.loadHistory,
      ...Object.values(routes).map(({ screen }) => screen.preload),
    ];
    let stopped = false;
    async function run() {
      for (const step of steps) {
        await idle();
        if (stopped) return;
        // Each failure is shown where it matters: in the storage banner, or on opening that screen.
        await step().catch(activity.logCrash);
      }
    }
    void run();
    return () => {
      stopped = true;
    };
  }, [database, activity]);
}
