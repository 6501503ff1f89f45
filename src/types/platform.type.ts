import type { Theme } from '@/protocol/model.type';
import type {
  CompanionTransport,
  Unsubscribe,
} from '@/protocol/transport.type';

export interface Endpoint {
  host: string;
  port: number;
}

/** One advertised service as the platform reports it. The app checks every field. */
export interface Announcement {
  instance: string;
  /** IPv4 addresses. */
  hosts: string[];
  port: number;
  txt: Record<string, unknown>;
}

export type DiscoveryEvent =
  | { type: 'resolved'; announcement: Announcement }
  | { type: 'removed'; instance: string }
  | { type: 'denied' }
  | { type: 'failed' };

export interface Discovery {
  /** Asks for local-network access where the platform has it. False only when denied. */
  requestAccess(): Promise<boolean>;
  /** Browses until stopped. The app runs one scan at a time. */
  scan(listener: (event: DiscoveryEvent) => void): Unsubscribe;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Resolves for a missing key too. */
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkWatcher {
  /** Reports the present state, then each change of network. Ethernet counts as Wi-Fi. */
  watch(listener: (network: { onWifi: boolean }) => void): Unsubscribe;
}

export interface Haptics {
  success(): void;
  failure(): void;
}

export interface KeepAwake {
  activate(): void;
  release(): void;
}

export interface Device {
  /** What the computer calls this phone when pairing. */
  name: string;
  openSettings(): void;
  /** Reports moves to the background and back, not brief interruptions. */
  watchForeground(listener: (inForeground: boolean) => void): Unsubscribe;
}

export interface DemoComputer {
  name: string;
  createTransport(): CompanionTransport;
  setTheme(theme: Theme): void;
  stop(): void;
}

/** Everything that the app needs from outside. An entry point hands it to `App`. */
export interface Services {
  createTransport(endpoint: Endpoint): CompanionTransport;
  discovery: Discovery;
  secrets: Secrets;
  storage: KeyValueStorage;
  network: NetworkWatcher;
  haptics: Haptics;
  keepAwake: KeepAwake;
  device: Device;
  startDemoComputer(): DemoComputer;
}
