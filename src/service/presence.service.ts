// What the phone does about its own circumstances: foreground, network and Deck mode.
import type { Unsubscribe } from '@/protocol/transport.type';
import { runWhile } from '@/src/libs/run-while';
import { browse } from '@/src/service/discovery.service';
import { link } from '@/src/service/link.service';
import { platform } from '@/src/service/platform.service';
import { useConnection } from '@/src/store/useConnection';
import { useDiscovery } from '@/src/store/useDiscovery';
import { usePairing } from '@/src/store/usePairing';
import { useSettings } from '@/src/store/useSettings';

// The stored address usually beats discovery, whose record has the name and version.
const BROWSE_AFTER_CONNECTING_MS = 5000;

export function watchPresence(): Unsubscribe[] {
  const { device, discovery, keepAwake, network } = platform();
  /** A new one for each stay in the foreground. */
  let stay: { askedForAccess: boolean } | undefined;
  let linkIsSteady = false;
  let networkIsKnown = false;

  const setBrowsing = runWhile(() =>
    browse(useConnection.getState().noteSighting),
  );

  const setAwake = runWhile(() => {
    keepAwake.activate();
    return () => keepAwake.release();
  });

  const setLinkRunning = runWhile(() => {
    link.setPaused(false);
    return () => link.setPaused(true);
  });

  const setConnected = runWhile(() => {
    const timer = setTimeout(() => {
      linkIsSteady = true;
      refresh();
    }, BROWSE_AFTER_CONNECTING_MS);
    return () => {
      clearTimeout(timer);
      linkIsSteady = false;
    };
  });

  function refresh() {
    // The demo needs no network, so it doesn't wait for access to one.
    setLinkRunning(
      !!stay && (stay.askedForAccess || useConnection.getState().demo),
    );
    const { connection, demo } = useConnection.getState();
    setConnected(connection === 'connected');
    setAwake(
      !!stay &&
        useSettings.getState().deckMode &&
        (demo || connection === 'connected'),
    );
    setBrowsing(!!stay?.askedForAccess && !demo && !linkIsSteady);
  }

  function rescan() {
    setBrowsing(false);
    refresh();
  }

  async function enterForeground() {
    const thisStay = (stay ??= { askedForAccess: false });
    refresh();
    useConnection.getState().retryCredential();
    // A check that fails is no refusal, and must not keep the link down.
    const granted = await discovery.requestAccess().catch(() => true);
    if (stay === thisStay) {
      stay.askedForAccess = true;
      useDiscovery.setState({ accessDenied: !granted });
      rescan();
    }
  }

  function enterBackground() {
    stay = undefined;
    usePairing.getState().interrupt();
    refresh();
  }

  function changeNetwork({ onWifi }: { onWifi: boolean }) {
    const lostWifi = useDiscovery.getState().onWifi && !onWifi;
    useDiscovery.setState(lostWifi ? { onWifi, sightings: [] } : { onWifi });
    // A hotspot can read as cellular, so being off Wi-Fi never stops the phone from trying.
    if (networkIsKnown && !useConnection.getState().demo) {
      (lostWifi ? link.restart : link.tryNow)();
    }
    if (networkIsKnown || lostWifi) {
      rescan();
    }
    networkIsKnown = true;
  }

  void enterForeground();
  return [
    useConnection.subscribe(refresh),
    useSettings.subscribe(refresh),
    network.watch(changeNetwork),
    device.watchForeground(inForeground =>
      inForeground ? enterForeground() : enterBackground(),
    ),
    enterBackground,
  ];
}
