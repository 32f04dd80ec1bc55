import type { NavigatorScreenParams } from '@react-navigation/native';
import type { TabParams } from '../Tabs';
import { clockRoutes, type ClockParams } from './clock';
import { companionRoutes, type CompanionParams } from './companion';
import { dataRoutes, type DataParams } from './data';
import { journalRoutes, type JournalParams } from './journal';
import { libraryRoutes, type LibraryParams } from './library';
import { mementosRoutes, type MementosParams } from './mementos';
import { momentsRoutes, type MomentsParams } from './moments';
import { planRoutes, type PlanParams } from './plan';
import { practiceRoutes, type PracticeParams } from './practice';
import { privacyRoutes, type PrivacyParams } from './privacy';
import type { Routes } from './route';
import { settingsRoutes, type SettingsParams } from './settings';

type StackParams = ClockParams &
  CompanionParams &
  DataParams &
  JournalParams &
  LibraryParams &
  MementosParams &
  MomentsParams &
  PlanParams &
  PracticeParams &
  PrivacyParams &
  SettingsParams;

export const routes: Routes<StackParams> = {
  ...clockRoutes,
  ...companionRoutes,
  ...dataRoutes,
  ...journalRoutes,
  ...libraryRoutes,
  ...mementosRoutes,
  ...momentsRoutes,
  ...planRoutes,
  ...practiceRoutes,
  ...privacyRoutes,
  ...settingsRoutes,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: NavigatorScreenParams<TabParams>;
      Onboarding: undefined;
      Unknown: undefined;
    }
  }
}
