import type {
  CommandMap,
  CommandType,
  MessageOf,
} from '@/protocol/message.type';
import type {
  Clip,
  ClipKind,
  Frame,
  Peaks,
  Status,
} from '@/protocol/model.type';
import type { Unsubscribe } from '@/protocol/transport.type';

export type EngineCommandType = Exclude<
  CommandType,
  'clip.frames' | 'audio.levels' | 'pair.forget'
>;

/**
 * Returning acknowledges the command and throwing a `Refusal` refuses it. Saves, stop
 * and trim return once accepted, having emitted `clip.saving`, and later emit exactly
 * one outcome. The rest return once done, with `status()` already showing the change.
 *
 * The host has checked the payload, that its ids are ones `status()` or `clips()`
 * lists, and that a trim's range is valid.
 */
export type EngineCommands = {
  [Type in EngineCommandType]: (
    payload: CommandMap[Type],
    requestId: string,
  ) => Promise<void> | void;
};

interface EngineEventMap {
  'clip.saving': { requestId: string | null; kind: ClipKind };
  /** Emitted again for the same clip when its thumbnail or title changes. */
  'clip.saved': { requestId: string | null; clip: Clip };
  'clip.failed': { requestId: string | null; kind: ClipKind; reason: string };
  'clip.removed': { id: string };
}

export type EngineEvent = MessageOf<EngineEventMap>;

export type EngineStatus = Omit<Status, 'features'>;

/** Whatever really captures: OBS Studio, or the sample engine. */
export interface CaptureEngine {
  /** A snapshot from memory, read four times a second while a phone is connected. */
  status(): EngineStatus;
  /** This session's saved clips, newest first, each with its `requestId`. */
  clips(): readonly Clip[];
  commands: EngineCommands;
  frames(request: CommandMap['clip.frames']): Promise<Frame[]>;
  subscribe(listener: (event: EngineEvent) => void): Unsubscribe;
  /** Meters run only while someone watches. Any rate will do: the host thins it. */
  watchLevels(listener: (peaks: Peaks) => void): Unsubscribe;
}
