import { randomUUID } from 'expo-crypto';
import type { Services } from './services';
import { createApi } from './services/api';
import { billing } from './services/billing';
import { deviceLock } from './services/deviceLock/adapter';
import { createDownloads } from './services/downloads/adapter';
import { files } from './services/files/adapter';
import { lifecycle } from './services/lifecycle';
import { network } from './services/network';
import { reminders } from './services/reminders/adapter';
import { secrets } from './services/secrets/adapter';
import { storage } from './services/storage/adapter';
import { storeReview } from './services/storeReview';
import { timeZone } from './services/timeZone/adapter';
import { onUncaught } from './services/uncaught';
import { writerLock } from './services/writerLock/adapter';
import { widgets } from './widgets/adapter';

export const createRealServices = (serverUrl: string | undefined): Services => ({
  storage,
  writerLock,
  lifecycle,
  timeZone,
  newId: randomUUID,
  onUncaught,
  billing,
  reminders,
  widgets,
  api: serverUrl ? createApi(serverUrl) : null,
  downloads: serverUrl ? createDownloads(serverUrl) : null,
  network,
  secrets,
  storeReview,
  files,
  deviceLock,
});
