import { Loading } from './EmptyState';
import { Screen } from './Screen';

/** In place of a record that is being read or deleted, which must not look like a dead link. */
export const WaitingScreen = ({ label }: { label?: string }) => (
  <Screen>
    <Loading label={label} />
  </Screen>
);
