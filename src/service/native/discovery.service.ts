import { AppState } from 'react-native';
import Zeroconf, { type ZeroconfError } from 'react-native-zeroconf';
import type { Unsubscribe } from '@/protocol/transport.type';
import { SERVICE_TYPE } from '@/protocol/vocabulary';
import type { Discovery } from '@/src/types/platform.type';

const SERVICE = { type: SERVICE_TYPE, protocol: 'tcp', domain: 'local.' };

const DENIAL_CODES: Partial<Record<ZeroconfError['domain'], number>> = {
  DNSSD: -65570,
  NsdManager: 7,
};

const zeroconf = new Zeroconf();

// iOS checks by advertising a service and waiting to see it, which would slow every
// return to the foreground. So a grant stands until a scan is denied.
let granted = false;

/** Unlike a return to the foreground, this also fires when a system prompt closes. */
function onActive(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

const untilActive = () =>
  new Promise<void>(resolve => {
    const stop = onActive(() => {
      stop();
      resolve();
    });
  });

export const discovery: Discovery = {
  async requestAccess() {
    if (granted) {
      return true;
    }
    const access = await zeroconf.checkLocalNetworkAccess(SERVICE);
    // iOS also says "denied" while its prompt waits for an answer.
    if (access === 'denied' && AppState.currentState === 'inactive') {
      await untilActive();
      return discovery.requestAccess();
    }
    granted = access === 'granted';
    return access !== 'denied';
  },

  scan(listener) {
    let ended = false;
    const subscriptions = [
      zeroconf.subscribe('resolved', ({ name, ipv4, port, txt }) => {
        // An iPhone's access check advertises our type with an empty record.
        if (txt.id) {
          const announcement = { instance: name, hosts: ipv4, port, txt };
          listener({ type: 'resolved', announcement });
        }
      }),
      zeroconf.subscribe('remove', instance =>
        listener({ type: 'removed', instance }),
      ),
      zeroconf.subscribe('error', ({ domain, code, serviceName }) => {
        const denied = code === DENIAL_CODES[domain];
        // One computer that fails to resolve leaves the scan running.
        if (denied || !serviceName) {
          ended = true;
          granted &&= !denied;
          listener({ type: denied ? 'denied' : 'failed' });
        }
      }),
      onActive(() => {
        if (ended) {
          ended = false;
          zeroconf.scan(SERVICE);
        }
      }),
    ];
    zeroconf.scan(SERVICE);

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      zeroconf.stop();
    };
  },
};
