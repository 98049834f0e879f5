import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/appServices';
import { createStore } from '../storage/store';

export function createConnectivity(): Connectivity {
  // By default the library requests a Google URL every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isConnected = createStore(true);
  NetInfo.addEventListener(state => isConnected.set(state.isConnected ?? true));
  return {
    isConnected: isConnected.get,
    subscribe: listener =>
      isConnected.subscribe(() => listener(isConnected.get())),
  };
}
