import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenBoundary } from '../components/domain/ScreenBoundary';
import { AboveBar } from '../components/ui/AboveBar';
import TodayScreen from '../screens/Today/TodayScreen';
import { lazyScreen } from './lazyScreen';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export type TabParams = {
  Today: undefined;
  Journal: undefined;
  Practice: undefined;
  Plan: { section: 'habits' | 'goals' };
  Mementos: undefined;
};

export const laterTabs = {
  Journal: lazyScreen(() => import('../screens/Journal/JournalScreen')),
  Practice: lazyScreen(() => import('../screens/Practice/PracticeScreen')),
  Plan: lazyScreen(() => import('../screens/Plan/PlanScreen')),
  Mementos: lazyScreen(() => import('../screens/Mementos/MementosScreen')),
};

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <TabScene>
          <AboveBar>
            <ScreenBoundary>{children}</ScreenBoundary>
          </AboveBar>
        </TabScene>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Journal" component={laterTabs.Journal} />
      <Tab.Screen name="Practice" component={laterTabs.Practice} />
      <Tab.Screen name="Plan" component={laterTabs.Plan} initialParams={{ section: 'habits' }} />
      <Tab.Screen name="Mementos" component={laterTabs.Mementos} />
    </Tab.Navigator>
  );
}
