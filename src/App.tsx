import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { WithStorageBanner } from './components/domain/StorageBanner';
import { Themed } from './components/domain/Themed';
import { WithToast } from './components/domain/Toast';
import { RestartContext, StoresContext } from './contexts/stores';
import { useAccessibilitySetting } from './hooks/useAccessibilitySetting';
import { useOptionalProfile } from './hooks/useProfile';
import { useSelect } from './hooks/useSelect';
import { useHour } from './hooks/useToday';
import { GestureRoot } from './navigation/GestureRoot';
import { Navigation } from './navigation/Navigation';
import { remembered } from './rules/remembered';
import { partOfDay } from './rules/time';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { LockGate } from './screens/Lock/LockGate';
import { DeletionNotice } from './screens/Privacy/DeletionNotice';
import type { Services } from './services';
import { createLauncher, type Launcher } from './stores/launcher';
import { fontFiles } from './theme/fontFiles';

function OpenApp({ reducedMotion }: { reducedMotion: boolean }) {
  return (
    <Themed
      profile={useOptionalProfile()}
      partOfDay={partOfDay(useHour())}
      reducedMotion={reducedMotion}
    >
      <WithToast>
        <LockGate>
          <WithStorageBanner>
            <Navigation />
          </WithStorageBanner>
          <DeletionNotice />
        </LockGate>
      </WithToast>
    </Themed>
  );
}

// Android mounts the app anew with each new activity, as after a change of text size. With one
// launcher, the old stores finish their writes before the new ones read.
const launchers = new WeakMap<Services, Launcher>();

export function App({ services }: { services: Services }) {
  const launcher = remembered(launchers, services, () => createLauncher(services));
  const launch = useSelect(launcher);
  const reducedMotion = useAccessibilitySetting('reduceMotion');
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
