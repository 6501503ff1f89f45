import {
  dialableEndpoints,
  isUnchecked,
  movedEndpoints,
} from '@/src/libs/address-book';
import { hasEndpoint } from '@/src/libs/endpoint';
import { dialPaired } from '@/src/service/dial.service';
import { link } from '@/src/service/link.service';
import { findComputer } from '@/src/store/useComputers';
import { useDiscovery } from '@/src/store/useDiscovery';
import type {
  Credential,
  PairedComputer,
  Sighting,
} from '@/src/types/computer.type';
import type { Route } from '@/src/types/link.type';
import type { Endpoint } from '@/src/types/platform.type';

// Time for discovery to show that a stored address now belongs to another computer.
const DISCOVERY_HEAD_START_MS = 600;

export type Visit = ReturnType<typeof startVisit>;

/** Where one paired computer may be dialled, for as long as it is the one in use. */
export function startVisit(chosen: PairedComputer, typed: Endpoint[]) {
  const trusted = [...typed];
  const asked = [...typed];
  const computer = () => findComputer(chosen.id) ?? chosen;
  const sightings = () => useDiscovery.getState().sightings;
  const dialable = () => dialableEndpoints(computer(), sightings(), trusted);

  return {
    open(credential: Credential, paired?: Route) {
      const holdMs =
        !paired && isUnchecked(computer(), sightings())
          ? DISCOVERY_HEAD_START_MS
          : 0;
      link.open(
        failed => {
          const untried = dialable().filter(
            endpoint => !hasEndpoint(failed, endpoint),
          );
          return untried.length > 0
            ? dialPaired(untried, credential)
            : undefined;
        },
        { paired, holdMs },
      );
    },

    /** Acts on news that comes while the link is down. */
    hear({ id, endpoints }: Sighting) {
      if (id === chosen.id) {
        link.tryNow();
      } else if (hasEndpoint(endpoints, computer())) {
        // The attempt under way may be about to hand its token to that other computer.
        link.restart();
      }
    },

    unaskedAddresses: () => movedEndpoints(computer(), sightings(), asked),

    answer(endpoints: Endpoint[], isTrusted: boolean) {
      asked.push(...endpoints);
      if (isTrusted) {
        trusted.unshift(...endpoints);
        link.tryNow();
      }
    },

    /** Only the record at the address that let us in may rename the computer. */
    ownSighting: () =>
      sightings().find(
        ({ id, endpoints }) =>
          id === chosen.id && hasEndpoint(endpoints, computer()),
      ),
  };
}
