import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { GoneScreen } from '../components/domain/DeadEnds';
import { ScreenBoundary } from '../components/domain/ScreenBoundary';
import { BackBar } from '../components/ui/Screen';
import { useStores } from '../contexts/stores';
import { useTheme } from '../contexts/theme';
import { useSelect } from '../hooks/useSelect';
import { ONLY } from '../stores/storage/database';
import { incomingLinks } from './incomingLinks';
import { lazyScreen } from './lazyScreen';
import { linking } from './linking';
import { routes } from './routes';
import { Tabs } from './Tabs';
import { useLoadBehindToday } from './useLoadBehindToday';
import { useZoneChange } from './useZoneChange';

const Stack = createNativeStackNavigator();
const OnboardingScreen = lazyScreen(() => import('../screens/Onboarding/OnboardingScreen'));
const UnknownScreen = () => <GoneScreen what="page" />;

export function Navigation() {
  const stores = useStores();
  const { palette, reducedMotion } = useTheme();
  const onboarded = useSelect(stores.records.profile, (view) => view.get(ONLY) !== undefined);
  const links = useMemo(() => ({ ...linking, ...incomingLinks(stores) }), [stores]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: { ...DefaultTheme.colors, background: palette.colors.page },
    }),
    [palette],
  );
  const navigation = useNavigationContainerRef();
  useLoadBehindToday();
  useZoneChange(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      theme={theme}
      // Before onboarding, a widget's link names a screen that is not there yet.
      onUnhandledAction={onboarded ? undefined : () => {}}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ScreenBoundary bar={<BackBar />}>{children}</ScreenBoundary>
        )}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ animation: 'fade' }} />
            <Stack.Screen name="Unknown" component={UnknownScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {Object.entries(routes)
          .filter(([, route]) => onboarded || route.always)
          .map(([name, { screen, enters }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={{
                animation: reducedMotion ? 'fade' : (enters ?? 'slide_from_right'),
                // iOS 26 goes back on a swipe from anywhere, which a slider or a selection would set off.
                ...(enters && { fullScreenGestureEnabled: false }),
              }}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
