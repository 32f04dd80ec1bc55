import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { WithStorageBanner } from './components/domain/StorageBanner';
import { Themed } from './components/domain/Themed';
import { Toast } from './components/domain/Toast';
import { RestartContext, StoresContext } from './contexts/stores';
import { useOptionalProfile } from './hooks/useProfile';
import { useReducedMotion } from './hooks/useReducedMotion';
import { useSelect } from './hooks/useSelect';
import { useHour } from './hooks/useToday';
import { GestureRoot } from './navigation/GestureRoot';
import { Navigation } from './navigation/Navigation';
import { partOfDay } from './rules/time';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { LockGate } from './screens/Lock/LockGate';
import { DeletionNotice } from './screens/Privacy/DeletionNotice';
import type { Services } from './services';
import { createLauncher } from './stores/launcher';
import { fontFiles } from './theme/fontFiles';

function OpenApp({ reducedMotion }: { reducedMotion: boolean }) {
  return (
    <Themed
      profile={useOptionalProfile()}
      partOfDay={partOfDay(useHour())}
      reducedMotion={reducedMotion}
    >
      <LockGate>
        <WithStorageBanner>
          <Navigation />
        </WithStorageBanner>
        <DeletionNotice />
      </LockGate>
      <Toast />
    </Themed>
  );
}

export function App({ services }: { services: Services }) {
  const [launcher] = useState(() => createLauncher(services));
  const launch = useSelect(launcher);
  const reducedMotion = useReducedMotion();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // Without our fonts the app still works, in the device's.
  const showing = (fontsLoaded || fontError !== null) && launch.stage !== 'opening';

  useEffect(() => launcher.start(), [launcher]);

  useEffect(() => {
    if (showing) hideSplash();
    if (fontError && launch.stage === 'ready') launch.stores.activity.logCrash(fontError);
  }, [showing, fontError, launch]);

  if (!showing) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launch.stage === 'ready' ? (
          <RestartContext value={launcher.restart}>
            <StoresContext value={launch.stores}>
              <OpenApp reducedMotion={reducedMotion} />
            </StoresContext>
          </RestartContext>
        ) : (
          <Themed reducedMotion={reducedMotion}>
            <LaunchScreen launch={launch} launcher={launcher} />
          </Themed>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
