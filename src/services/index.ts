import type { Api } from './api';
import type { Billing } from './billing';
import type { DeviceLock } from './deviceLock/types';
import type { Downloads } from './downloads/types';
import type { Files } from './files/types';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Reminders } from './reminders/types';
import type { Secrets } from './secrets/types';
import type { KeyValueStorage } from './storage/types';
import type { StoreReview } from './storeReview';
import type { TimeZone } from './timeZone/types';
import type { Widgets } from './widgets';
import type { WriterLock } from './writerLock/types';

/** Every outside thing. An entry point makes these and hands them to the app. */
export interface Services {
  storage: KeyValueStorage;
  writerLock: WriterLock;
  lifecycle: Lifecycle;
  timeZone: TimeZone;
  newId(): string;
  onUncaught(listener: (error: unknown) => void): () => void;
  billing: Billing;
  reminders: Reminders;
  widgets: Widgets;
  /** Null in a build without a server's address. */
  api: Api | null;
  /** Null in a build without a server's address. */
  downloads: Downloads | null;
  network: Network;
  secrets: Secrets;
  storeReview: StoreReview;
  files: Files;
  deviceLock: DeviceLock;
}
