import { ACTIVITY_LOG_LIMIT } from '../../../contract/activity';
import { CHAT_HISTORY_LIMIT } from '../../../contract/api';

/** Each sentence is a promise about the code. docs/privacy.md says where it is kept. */
export const STATEMENT = [
  {
    icon: 'phone-portrait-outline',
    title: 'On your device',
    paragraphs: [
      "Your journal, habits, goals, birth date and chat are stored on this device. Hodie adds no encryption to the device's own.",
      "The app lock hides Hodie's screens. It doesn't hide widgets or reminders.",
      'On Android, other apps can read the picture of a widget that you place, with the days left or the habits that it shows. Widgets never show your journal.',
    ],
  },
  {
    icon: 'paper-plane-outline',
    title: 'What is sent, and when',
    paragraphs: [
      "Signing in sends your email address to Hodie's server, which has a mail service send you a code.",
      `Chatting sends the last ${CHAT_HISTORY_LIMIT} messages and your time zone. The server passes the messages, and nothing about your account, to an AI model. Another company may run that model, under its own terms.`,
      'Feedback sends your text and rating, and the activity log only if you attach it.',
      "Checking for new content downloads it, without your sign-in. Like any request, each of these shows the server your network address. Purchases are handled by your phone's store.",
    ],
  },
  {
    icon: 'server-outline',
    title: 'What the server keeps',
    paragraphs: [
      "Your email address, when your account was made and last used, the day's count of messages, when a paid plan ends, and your feedback. To limit sign-in codes, it briefly keeps a scrambled form of your network address.",
      'It stores no chat text, except an excerpt that you report.',
    ],
  },
  {
    icon: 'cloud-outline',
    title: 'Backups',
    paragraphs: [
      "Your data is part of your phone's own backup, if you have that turned on, so a new phone needn't cost you your journal. Your sign-in, downloads and exports are left out.",
      'Android backs up at most 25 MB for an app, and stops backing it up beyond that. A browser keeps no backup, and clearing its site data erases everything. Export a copy now and then.',
    ],
  },
  {
    icon: 'list-outline',
    title: 'The activity log',
    paragraphs: [
      `Hodie notes its last ${ACTIVITY_LOG_LIMIT} events and errors on this device: what kind, when, and where in the code. The log can't hold anything that you write.`,
    ],
  },
  {
    icon: 'trash-outline',
    title: 'Taking it with you, or deleting it',
    paragraphs: [
      'Export is free, always. It leaves out Recently deleted and your feedback. The file is not encrypted, so keep it somewhere safe.',
      "Delete all data clears this device and, if you are signed in, your account and feedback on the server. If the server can't be reached, Hodie keeps trying. It doesn't cancel a subscription, or reach earlier backups and exports that you saved elsewhere.",
    ],
  },
] as const;
