import { EmptyState } from '../../components/ui/EmptyState';

/** Stands in for whatever needs the server, in a build without its address. */
export const NotSetUp = ({ what }: { what: string }) => (
  <EmptyState
    icon="cloud-offline-outline"
    tone="muted"
    title={`${what} is not set up`}
    message="This build of Hodie has no server to talk to. The rest of the app works without one."
  />
);
