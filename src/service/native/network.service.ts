import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { watchForeground } from '@/src/libs/foreground';
import type { NetworkWatcher } from '@/src/types/platform.type';

// Left alone, NetInfo polls a Google address on iOS. Its hooks would undo this
// setting, so no other file imports it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A VPN hides what carries it, so it gets no "Connect to Wi-Fi". */
const LOCAL_TYPES = ['wifi', 'ethernet', 'vpn'];

const identify = ({ type, details }: NetInfoState) =>
  details && 'ipAddress' in details ? `${type} ${details.ipAddress}` : type;

export const network: NetworkWatcher = {
  watch(listener) {
    let reported: string | undefined;
    let stopped = false;
    const stopListening = NetInfo.addEventListener(state => {
      const current = identify(state);
      // NetInfo sends its first answer even to a removed listener, says `unknown`
      // until it has looked, and repeats itself.
      if (!stopped && current !== 'unknown' && current !== reported) {
        reported = current;
        listener({ onWifi: LOCAL_TYPES.includes(state.type) });
      }
    });
    // iOS reports no change that happens in the background.
    const stopRefreshing = watchForeground(inForeground => {
      if (inForeground) {
        void NetInfo.refresh();
      }
    });

    return () => {
      stopped = true;
      stopListening();
      stopRefreshing();
    };
  },
};
