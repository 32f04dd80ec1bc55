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
  Help: { path: 'help', screen: lazyScreen(() => import('../../screens/Chat/HelpScreen')) },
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
