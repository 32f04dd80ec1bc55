// SLOT
import type { LinkingOptions } from '@react-navigation/native';
import type { Stores } from '../stores';

export const incomingLinks = (
  _stores: Stores,
): Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'> => ({});
