import type {
  CaptureEngine,
  EngineCommands,
} from '@/protocol/computer/engine.type';
import type { ClipKind } from '@/protocol/model.type';

export interface ClipLibraryOptions {
  /** The companion's own folder, where the session's list is stored. */
  dataDir: string;
  /** Where to look for ffmpeg: by default on `PATH` and where installers put it. */
  programFolders?: string[];
}

export interface SaveRequest {
  /** Null when nobody asked, as with a hotkey. */
  requestId: string | null;
  kind: ClipKind;
}

export interface ReplayWindow {
  seconds: number;
  /** How long before the end of the whole-buffer file the window ends. */
  endOffsetMs: number;
}

/** A whole-buffer file, which any number of tickets may cut from until it is released. */
export interface BufferFile {
  /**
   * Call once, after the last `cut` has been called: it waits for them to finish. The
   * file is removed only if it was cut, every cut was verified and `keep` is false.
   * Resolves with its path if it was kept or never cut, ready for `adopt`, and with null
   * if it is gone, is a clip already or was reported as broken.
   */
  release(options: { keep: boolean }): Promise<string | null>;
}

/**
 * One announced save. The first call decides its one outcome and later calls do
 * nothing. The promises resolve once the outcome is emitted, and never reject.
 */
export interface SaveTicket {
  /** `reason` is shown to the player. */
  fail(reason: string): void;
  /** Verifies and lists a finished file, which keeps its name and its bytes. */
  adopt(path: string): Promise<void>;
  /** Copies the window to a new MP4 in the same folder, or failing that lists the whole file. */
  cut(buffer: BufferFile, window: ReplayWindow): Promise<void>;
}

export type ClipCommands = Pick<
  EngineCommands,
  'clip.reveal' | 'clip.copy' | 'clip.delete' | 'clip.trim' | 'clip.rename'
>;

export interface ClipLibrary extends Pick<
  CaptureEngine,
  'clips' | 'frames' | 'subscribe'
> {
  /** Changes, with `clips()` emptied, when a new session begins. Read from memory. */
  sessionId(): string;
  commands: ClipCommands;
  /** Read from memory, and turns true soon after ffmpeg is installed. */
  hasFfmpeg(): boolean;
  /** True while any ticket from `begin` lacks its outcome. Trims don't count. */
  isSaving(): boolean;
  /** Emits `clip.saving` before it returns. */
  begin(request: SaveRequest): SaveTicket;
  /**
   * Takes over a finished whole-buffer file. Once this resolves, the file has a name of
   * its own, so that the next save can't overwrite it. Never rejects: a missing or
   * broken file fails the tickets that cut from it.
   */
  claim(path: string): Promise<BufferFile>;
  /** Finishes cuts under way, fails what is still open, and stores the list. */
  close(): Promise<void>;
}
