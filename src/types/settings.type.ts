export interface Preferences {
  hapticsOn: boolean;
  defaultExtendedMinutes: number;
  deckMode: boolean;
}

export interface Settings extends Preferences {
  lastComputerId: string | null;
  demoMode: boolean;
  /** What leaving demo mode puts back. */
  beforeDemo: Preferences | null;
}
