import type {
  Clip,
  ClipKind,
  ComputerInfo,
  Frame,
  Peaks,
  Status,
  Theme,
} from '@/protocol/model.type';

type Nothing = Record<string, never>;

/** What a phone sends before it is let in. */
export interface GreetingMap {
  info: Nothing;
  'pair.request': { deviceName: string; nonce?: string };
  auth: { token: string };
}

/** What a phone sends once it is let in. Each one is acknowledged. */
export interface CommandMap {
  'replay.save': { seconds?: number };
  'record.start': Nothing;
  'record.stop': Nothing;
  'audio.set': { sourceId: string; volume?: number; muted?: boolean };
  'audio.mic': { on: boolean };
  'audio.system': { on: boolean };
  'display.set': { ids: string[] };
  'profile.apply': { id: string };
  'clip.reveal': { id: string };
  'clip.copy': { id: string };
  'clip.delete': { id: string };
  'clip.trim': { id: string; startMs: number; endMs: number };
  'buffer.start': Nothing;
  'clip.rename': { id: string; title: string };
  'clip.frames': { id: string; atMs: number[]; width: number };
  'audio.levels': { on: boolean };
  'pair.forget': Nothing;
}

export type CommandType = keyof CommandMap;

/** What a computer sends. */
export interface EventMap {
  ack: { ok: true } | { ok: false; code: string; message: string };
  info: ComputerInfo;
  'pair.code': { code: string; nonce?: string };
  /** `reason` is for a refusal that was not the player's own answer. */
  'pair.result': { allowed: boolean; token?: string; reason?: string };
  'auth.denied': Nothing;
  /** Partial, since a phone drops a bad field and keeps its last good value. */
  status: Partial<Status> & { now?: string };
  theme: Theme;
  clips: { list: Clip[]; sessionId?: string | null };
  'clip.saving': { requestId?: string | null; kind?: ClipKind };
  /** On receipt, `kind` is the clip's own, unless it had none that we know. */
  'clip.saved': { clip: Clip; requestId?: string | null; kind?: ClipKind };
  'clip.failed': { reason: string; requestId?: string | null; kind?: ClipKind };
  'clip.removed': { id: string };
  /** Follows the command's acknowledgement; `frames` lacks any that could not be read. */
  'clip.frames': { requestId?: string; frames: Frame[] };
  'audio.levels': { peaks: Peaks };
}

export type MessageOf<Map, Type extends keyof Map = keyof Map> = {
  [Name in Type]: { id?: string; type: Name; payload: Map[Name] };
}[Type];

export type ComputerEvent = MessageOf<EventMap>;

/** A message whose payload has not been checked yet. */
export interface Envelope {
  id?: string;
  type: string;
  payload: Record<string, unknown>;
}
