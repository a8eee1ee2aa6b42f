import NetInfo from '@react-native-community/netinfo';

// Its reachability test would call a third party; whether our own server answers is what counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
