import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { messageOf } from '../../rules/errors';
import type { Launch, Launcher } from '../../stores/launcher';

function explain(launch: Launch, launcher: Launcher): EmptyStateProps | null {
  switch (launch.stage) {
    case 'elsewhere':
    case 'takingOver':
      return {
        icon: 'copy-outline',
        title: 'Hodie is open elsewhere',
        message:
          'Only one tab writes at a time, so that nothing is overwritten. The other one saves before it lets go.',
        action: {
          label: 'Use Hodie here',
          onPress: launcher.takeOver,
          busy: launch.stage === 'takingOver',
        },
      };
    case 'unreadable':
      return {
        icon: 'alert-circle-outline',
        tone: 'amber',
        title: "Hodie couldn't read your data",
        message: `Nothing has been changed. The device said: ${messageOf(launch.cause)}`,
        action: { label: 'Retry', onPress: launcher.restart },
      };
    case 'newerFormat':
      return {
        icon: 'arrow-up-circle-outline',
        tone: 'amber',
        title: 'Update Hodie to continue',
        message:
          'Your data was saved by a newer version. It is untouched, and opens once you update.',
      };
    default:
      return null;
  }
}

/** What shows until the stores are open. */
export function LaunchScreen({ launch, launcher }: { launch: Launch; launcher: Launcher }) {
  const explanation = explain(launch, launcher);
  return (
    explanation && (
      <Page>
        <EmptyState level={1} {...explanation} />
      </Page>
    )
  );
}
