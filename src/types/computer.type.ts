import type { Theme } from '@/protocol/model.type';
import type { Endpoint } from '@/src/types/platform.type';

/** A computer that can be paired with, found by discovery or at a typed address. */
export interface Candidate {
  id: string;
  name: string;
  version: string;
  encrypted: boolean;
  endpoints: Endpoint[];
}

export interface Sighting extends Candidate {
  instance: string;
}

/** Its token is kept apart, in secure storage. */
export interface PairedComputer extends Endpoint {
  id: string;
  name: string;
  desktopVersion: string;
  encrypted: boolean;
  pairedAt: string;
  lastConnectedAt: string | null;
  theme: (Theme & { receivedAt: string }) | null;
  matchTheme: boolean;
}

/** The two are stored as one, so that no damage elsewhere can send an encrypted pairing's token in clear. */
export interface Credential {
  token: string;
  encrypted: boolean;
}
