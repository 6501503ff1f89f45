// The whole phone beneath its screens, on stand-ins for the platform.
import { afterTest } from '@/__tests__/support/cleanup';
import { diskWith } from '@/__tests__/support/disk';
import {
  createDiscoveryStandIn,
  createNetworkStandIn,
} from '@/dev/browser/stand-ins';
import { createSignal } from '@/protocol/signal';
import { notices } from '@/src/service/notice.service';
import { installServices } from '@/src/service/platform.service';
import { startRemote } from '@/src/service/remote.service';
import { createSocketTransport } from '@/src/service/socket.service';
import { useAppearance } from '@/src/store/useAppearance';
import { useClips } from '@/src/store/useClips';
import { useComputers } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { useDiscovery } from '@/src/store/useDiscovery';
import { useMixer } from '@/src/store/useMixer';
import { usePairing } from '@/src/store/usePairing';
import { usePending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useSettings } from '@/src/store/useSettings';
import { useStatus } from '@/src/store/useStatus';
import { startDemoComputer } from '@/dev/demo/demo-computer';

const stores = {
  appearance: useAppearance,
  clips: useClips,
  computers: useComputers,
  connection: useConnection,
  demo: useDemo,
  discovery: useDiscovery,
  mixer: useMixer,
  pairing: usePairing,
  pending: usePending,
  saves: useSaves,
  settings: useSettings,
  status: useStatus,
};

/** What each store holds now: `state.connection.place`. */
export const state = new Proxy(
  {},
  { get: (_target, name) => stores[name].getState() },
);

let quitRunning;

export async function launchRemote({
  disk = diskWith(),
  createTransport = createSocketTransport,
  tamper,
} = {}) {
  quitRunning?.();
  installServices({ storage: { setItem: async () => {} } });
  Object.values(stores).forEach(store =>
    store.setState(store.getInitialState()),
  );

  const [discovery, network, foreground] = [
    createDiscoveryStandIn(),
    createNetworkStandIn({ onWifi: true }),
    createSignal(),
  ];
  const remote = {
    disk,
    toasts: [],
    haptics: [],
    writes: 0,
    scans: 0,
    awake: false,
    announce: announcement =>
      discovery.report({ type: 'resolved', announcement }),
    report: discovery.report,
    setWifi: onWifi => network.report({ onWifi }),
    setForeground: foreground.emit,
  };
  const services = {
    createTransport,
    startDemoComputer,
    network: network.network,
    discovery: {
      ...discovery.discovery,
      scan(listener) {
        remote.scans += 1;
        const stop = discovery.discovery.scan(listener);
        return () => {
          remote.scans -= 1;
          stop();
        };
      },
    },
    device: { name: 'Test phone', watchForeground: foreground.subscribe },
    haptics: {
      success: () => remote.haptics.push('success'),
      failure: () => remote.haptics.push('failure'),
    },
    keepAwake: {
      activate: () => (remote.awake = true),
      release: () => (remote.awake = false),
    },
    storage: {
      getItem: async key => disk.storage.get(key) ?? null,
      async setItem(key, value) {
        remote.writes += 1;
        disk.storage.set(key, value);
      },
    },
    secrets: {
      get: async key => disk.secrets.get(key) ?? null,
      set: async (key, value) => disk.secrets.set(key, value),
      remove: async key => disk.secrets.delete(key),
      clear: async () => disk.secrets.clear(),
    },
  };
  tamper?.(services);

  const undoes = [
    notices.subscribe(({ text }) => remote.toasts.push(text)),
    () => state.pairing.interrupt(),
  ];
  const ready = new Promise(resolve =>
    undoes.push(
      useConnection.subscribe(connection => connection.ready && resolve()),
    ),
  );
  undoes.push(startRemote(services));
  remote.quit = quitRunning = () => undoes.splice(0).forEach(undo => undo());
  afterTest(remote.quit);
  await ready;
  return remote;
}
