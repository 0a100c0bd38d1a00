import NetInfo from '@react-native-community/netinfo';

/**
 * Says whether the phone has a network: at once, then on every change. A move
 * between Wi-Fi and mobile data repeats `true`, since it breaks open connections.
 */
export function watchConnectivity(
  serverUrl: string,
  onChange: (online: boolean) => void,
): () => void {
  NetInfo.configure({
    // Left alone, the library polls Google. Sync itself finds out whether our server answers.
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  let lastNetwork: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const online = isConnected !== false;
    const network = online ? type : 'none';
    if (network === lastNetwork) return;
    lastNetwork = network;
    onChange(online);
  });
}
