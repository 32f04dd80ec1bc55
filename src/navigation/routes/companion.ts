import HelpScreen from '../../screens/Chat/HelpScreen';
import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type CompanionParams = {
  Chat: undefined;
  Help: undefined;
  SignIn: undefined;
  /** `report` is the id of a reply that the user objects to. */
  Feedback: { report?: string } | undefined;
};

export const companionRoutes: Routes<CompanionParams> = {
  Chat: { path: 'chat', screen: lazyScreen(() => import('../../screens/Chat/ChatScreen')) },
  // Part of start-up, so that a browser that has just gone offline still opens it.
  Help: { path: 'help', screen: lazyScreen(async () => ({ default: HelpScreen })), always: true },
  SignIn: {
    path: 'sign-in',
    screen: lazyScreen(() => import('../../screens/Account/SignInScreen')),
    enters: 'slide_from_bottom',
  },
  Feedback: {
    path: 'feedback',
    screen: lazyScreen(() => import('../../screens/Feedback/FeedbackScreen')),
  },
};
