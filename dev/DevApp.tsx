import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { Loading } from '../src/components/ui/EmptyState';
import { DevPanel } from './panel/DevPanel';
import { replaceStoredData } from './sample/replaceStoredData';
import { sampleRecords } from './sample/sampleRecords';
import { services } from './services';

export function DevApp() {
  // The app is closed while its storage is replaced.
  const [daysToLoad, setDaysToLoad] = useState<number | null>(null);

  useEffect(() => {
    if (daysToLoad === null) return;
    const lists = daysToLoad > 0 ? sampleRecords({ days: daysToLoad }) : {};
    void replaceStoredData(services.storage, lists).finally(() => setDaysToLoad(null));
  }, [daysToLoad]);

  return (
    <SafeAreaProvider>
      {daysToLoad === null ? <App services={services} /> : <Loading label="Loading sample data" />}
      <DevPanel onLoadDays={setDaysToLoad} />
    </SafeAreaProvider>
  );
}
