import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Stores } from '../stores';
import { stopAll } from '../stores/watching';

// Android may never answer. React Navigation's own 150 ms would lose a widget's link on a slow start.
const LAUNCH_LINK_WAIT_MS = 2000;

const launchLink = () =>
  new Promise<string | null>((resolve) => {
    const timer = setTimeout(resolve, LAUNCH_LINK_WAIT_MS, null);
    void Linking.getInitialURL().then((link) => {
      clearTimeout(timer);
      resolve(link);
    });
  });

/** The links that reach a phone: from widgets and other apps, and from tapped reminders. */
export function incomingLinks({
  reminders,
  zoneChange,
}: Stores): Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'> {
  let open: ((link: string) => void) | undefined;
  let mounted = false;

  function openTapped() {
    const link = mounted && open && reminders.takeLink();
    if (link) open?.(link);
  }

  return {
    async getInitialURL() {
      // After a reload, the phone still answers with the link that first started the app.
      const link = zoneChange.resume() ?? (await launchLink());
      // The navigator drops links until it has rendered this answer, so later taps wait for that.
      requestIdleCallback(
        () => {
          mounted = true;
          openTapped();
        },
        { timeout: 1000 },
      );
      return reminders.takeLink() ?? link;
    },

    subscribe(listener) {
      open = listener;
      const links = Linking.addEventListener('url', ({ url }) => listener(url));
      return stopAll(reminders.onTap(openTapped), () => {
        links.remove();
        open = undefined;
      });
    },
  };
}
