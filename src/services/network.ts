import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** What the device knows about its connection. Asking sends nothing. */
export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): () => void;
}

// Where the device can't tell, a request is worth trying.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: () => getNetworkStateAsync().then(isOnline),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
