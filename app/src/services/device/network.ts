import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';

/** Reports the present state, then each change. Gives the way to stop. */
export function watchNetwork(report: (connected: boolean) => void): () => void {
  const onState = ({isConnected}: {isConnected?: boolean}): void =>
    report(isConnected !== false);
  getNetworkStateAsync().then(onState, () => report(true));
  const subscription = addNetworkStateListener(onState);
  return () => subscription.remove();
}
