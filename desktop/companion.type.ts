import type { CaptureEngine } from '@/protocol/computer/engine.type';
import type { Gate } from '@/protocol/computer/gate.type';
import type { Theme } from '@/protocol/model.type';
import type { Unsubscribe } from '@/protocol/transport.type';

export interface CaptureSettings {
  quickSeconds: number;
  keptMinutes: number;
}

export interface ChecklistItem {
  id: string;
  title: string;
  detail: string;
  state: 'ok' | 'problem' | 'advice';
  /** However many items carry the id `set-up`, the page shows one "Set up OBS" button. */
  fix?: { id: string; label: string };
}

export interface DesktopEngine extends CaptureEngine {
  /** A snapshot from memory, read twice a second while the settings page is open. */
  checklist(): ChecklistItem[];
  /** Throws a `Refusal` when it can't be done. */
  fix(id: string): Promise<void>;
  /** Throws a `Refusal` when it can't be done, and the old settings stand. */
  applySettings(settings: CaptureSettings): Promise<void>;
  close(): Promise<void>;
}

export type EngineFactory<Engine extends DesktopEngine = DesktopEngine> =
  (context: { dataDir: string; settings: CaptureSettings }) => Engine;

export interface Identity {
  id: string;
  name: string;
}

export interface CompanionSettings extends CaptureSettings {
  name: string;
  serverOn: boolean;
}

/** Announces the computer on the network until the returned function is called. */
export type Advertise = (
  service: Identity & { port: number },
  onError: (error: unknown) => void,
) => () => Promise<void>;

export interface CompanionOptions<Engine extends DesktopEngine> {
  createEngine: EngineFactory<Engine>;
  dataDir: string;
  /** Where phones connect. The settings page is on 127.0.0.1 whatever this is. */
  bindAddress: string;
  /** For either port, 0 takes any free one. */
  port: number;
  pagePort: number;
  /** The built settings page: build/desktop/page. */
  pageDir: string;
  /** The name until the player gives another; the computer's own by default. */
  defaultName?: string;
  advertise?: Advertise;
  /** Called on the first run, and for a pairing prompt that no page is showing. */
  openPage?(url: string): void;
}

/** A paired phone without its key. */
export interface PhoneSummary {
  id: string;
  name: string;
  lastSeenAt: string;
  connected: boolean;
}

export interface Companion<Engine extends DesktopEngine = DesktopEngine> {
  /** The real port, which stays the same when the server is switched off and on. */
  readonly port: number;
  readonly engine: Engine;
  readonly gate: Gate;
  identity(): Identity;
  phones(): PhoneSummary[];
  /** Why phones can't reach or find a server that is switched on. */
  serverProblem(): string | null;
  settings(): CompanionSettings;
  /** Stores a change only once it is applied; throws a `Refusal` otherwise. */
  updateSettings(change: Partial<CompanionSettings>): Promise<void>;
  theme(): Theme;
  setTheme(theme: Theme): void;
  /** Fires when anything above changes, the gate's prompt included. */
  onChange(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export interface RunningCompanion<
  Engine extends DesktopEngine = DesktopEngine,
> extends Companion<Engine> {
  readonly pagePort: number;
  readonly pageUrl: string;
}
