import { create } from 'zustand';
import { hasEndpoint } from '@/src/libs/endpoint';
import { platform } from '@/src/service/platform.service';
import type { Sighting } from '@/src/types/computer.type';

const MOST_SIGHTINGS = 100;

interface DiscoveryState {
  /** The computers that advertise themselves, by name. Two can claim one id. */
  sightings: Sighting[];
  onWifi: boolean;
  accessDenied: boolean;
  /** False when it was known already, just as it is. */
  see(sighting: Sighting): boolean;
  lose(isGone: (instance: string) => boolean): void;
  openSystemSettings(): void;
}

export const useDiscovery = create<DiscoveryState>((set, get) => ({
  sightings: [],
  onWifi: true,
  accessDenied: false,

  see(sighting) {
    const known = get().sightings.find(
      ({ instance }) => instance === sighting.instance,
    );
    if (JSON.stringify(known) === JSON.stringify(sighting)) {
      return false;
    }
    // An address belongs to whoever advertised it last.
    const others = get()
      .sightings.filter(other => other !== known)
      .map(other => ({
        ...other,
        endpoints: other.endpoints.filter(
          endpoint => !hasEndpoint(sighting.endpoints, endpoint),
        ),
      }))
      .filter(other => other.endpoints.length > 0);
    const sightings = [sighting, ...others].slice(0, MOST_SIGHTINGS);
    set({
      sightings: sightings.sort((a, b) => a.name.localeCompare(b.name)),
      accessDenied: false,
    });
    return true;
  },

  lose(isGone) {
    const sightings = get().sightings.filter(
      ({ instance }) => !isGone(instance),
    );
    if (sightings.length < get().sightings.length) {
      set({ sightings });
    }
  },

  openSystemSettings: () => platform().device.openSettings(),
}));
