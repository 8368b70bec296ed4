import { useNetInfo } from '@react-native-community/netinfo';

/** True until the phone reports that it has no connection. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
