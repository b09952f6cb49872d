import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a third party, and our own replies say more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Unknown counts as online, so that nothing flashes at launch. */
export const watchConnectivity = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false)
  );
