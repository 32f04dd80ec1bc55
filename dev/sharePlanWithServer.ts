// SLOT
import type { Services } from '../src/services';
import type { FakeBilling } from './fakes/billing';

export const sharePlanWithServer = (
  services: Services,
  _billing: FakeBilling,
  _serverUrl: string,
): Services => services;
