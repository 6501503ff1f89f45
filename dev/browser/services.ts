import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createDiscoveryStandIn,
  createKeepAwake,
  createNetworkStandIn,
  haptics,
  secrets,
} from '@/dev/browser/stand-ins';
import { startDemoComputer } from '@/dev/demo/demo-computer';
import { watchForeground } from '@/src/libs/foreground';
import { createSocketTransport } from '@/src/service/socket.service';
import type { Announcement, Services } from '@/src/types/platform.type';

/** `?computer=HOST:PORT` is advertised, with the other fields as its text record. */
function toAnnouncement(
  address: string,
  txt: Record<string, string>,
): Announcement {
  const [host = '', port] = address.split(':');
  return {
    instance: txt.id ?? address,
    hosts: [host],
    port: Number(port),
    txt,
  };
}

/** The app's services in a browser, and the handles by which a test drives them. */
export function createBrowserServices(query: URLSearchParams) {
  const { computer, wifi, permission, ...txt } = Object.fromEntries(query);
  const { discovery, report: reportDiscovery } = createDiscoveryStandIn();
  const { network, report: reportNetwork } = createNetworkStandIn({
    onWifi: wifi !== 'off',
  });

  if (computer) {
    const announcement = toAnnouncement(computer, txt);
    reportDiscovery({ type: 'resolved', announcement });
  }
  if (permission === 'denied') {
    reportDiscovery({ type: 'denied' });
  }

  const standIns = {
    discovery: reportDiscovery,
    network: reportNetwork,
    settingsOpened: 0,
  };

  const services: Services = {
    createTransport: createSocketTransport,
    discovery,
    secrets,
    storage: AsyncStorage,
    network,
    haptics,
    keepAwake: createKeepAwake(),
    device: {
      name: 'Browser preview',
      openSettings: () => standIns.settingsOpened++,
      watchForeground,
    },
    startDemoComputer,
  };

  return { services, standIns };
}
