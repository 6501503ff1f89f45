import type { Unsubscribe } from '@/protocol/transport.type';
import { readAnnouncement } from '@/src/schema/announcement.schema';
import { platform } from '@/src/service/platform.service';
import { useDiscovery } from '@/src/store/useDiscovery';
import type { Sighting } from '@/src/types/computer.type';
import type { DiscoveryEvent } from '@/src/types/platform.type';

// A platform resolves each service once a scan, so only a new scan finds a new address.
const RESCAN_MS = 15_000;
// What a new scan first reports this quickly comes from a cache, and is no sign of life.
const CACHE_ECHO_MS = 700;

/** Keeps the list of sightings fresh until stopped. `onNews` hears of each sign of life. */
export function browse(onNews: (sighting: Sighting) => void): Unsubscribe {
  const { see, lose } = useDiscovery.getState();
  const reported = new Set<string>();
  let startedAt = performance.now();

  function handle(event: DiscoveryEvent) {
    if (event.type === 'denied') {
      useDiscovery.setState({ accessDenied: true });
    } else if (event.type === 'removed') {
      lose(instance => instance === event.instance);
    } else if (event.type === 'resolved') {
      const sighting = readAnnouncement(event.announcement);
      if (!sighting) {
        return;
      }
      const isEcho =
        !reported.has(sighting.instance) &&
        performance.now() - startedAt <= CACHE_ECHO_MS;
      reported.add(sighting.instance);
      if (see(sighting) || !isEcho) {
        onNews(sighting);
      }
    }
  }

  let stopScan = platform().discovery.scan(handle);
  const timer = setInterval(() => {
    stopScan();
    lose(instance => !reported.has(instance));
    reported.clear();
    startedAt = performance.now();
    stopScan = platform().discovery.scan(handle);
  }, RESCAN_MS);

  return () => {
    clearInterval(timer);
    stopScan();
  };
}
