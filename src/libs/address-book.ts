import { formatEndpoint, hasEndpoint } from '@/src/libs/endpoint';
import type { PairedComputer, Sighting } from '@/src/types/computer.type';
import type { Endpoint } from '@/src/types/platform.type';

const advertisedBy = (
  sightings: Sighting[],
  matches: (sighting: Sighting) => boolean,
) => sightings.filter(matches).flatMap(sighting => sighting.endpoints);

/** True of a typed computer that never said its id. */
const isKnownByAddress = (computer: PairedComputer) =>
  computer.id === formatEndpoint(computer);

/** Whether a clear token would go to an address that discovery has not vouched for yet. */
export const isUnchecked = (computer: PairedComputer, sightings: Sighting[]) =>
  !computer.encrypted &&
  !isKnownByAddress(computer) &&
  !sightings.some(({ id }) => id === computer.id);

/** Where a paired computer may be dialled, most promising first. */
export function dialableEndpoints(
  computer: PairedComputer,
  sightings: Sighting[],
  approved: Endpoint[],
): Endpoint[] {
  const stored = { host: computer.host, port: computer.port };
  const advertised = advertisedBy(sightings, ({ id }) => id === computer.id);
  const taken = advertisedBy(
    sightings,
    ({ id }) => id !== computer.id && !isKnownByAddress(computer),
  );
  // A clear pairing hands its token to whoever answers, so it goes only where the player agreed.
  const fresh = computer.encrypted ? [...approved, ...advertised] : approved;
  return (
    hasEndpoint(fresh, stored) ? [stored, ...fresh] : [...fresh, stored]
  ).filter(
    (endpoint, index, all) =>
      !hasEndpoint(taken, endpoint) &&
      !hasEndpoint(all.slice(0, index), endpoint),
  );
}

/** The addresses to ask about when a clear pairing's computer seems to have moved. */
export function movedEndpoints(
  computer: PairedComputer,
  sightings: Sighting[],
  asked: Endpoint[],
): Endpoint[] {
  const advertised = advertisedBy(sightings, ({ id }) => id === computer.id);
  return computer.encrypted || hasEndpoint(advertised, computer)
    ? []
    : advertised.filter(endpoint => !hasEndpoint(asked, endpoint));
}
