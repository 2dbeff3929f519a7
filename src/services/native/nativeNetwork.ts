import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../network';

// The reachability test would poll a third-party address from every phone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkService = {
  // `isConnected` is null while the state is unknown.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
