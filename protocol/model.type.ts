import type {
  ATMOSPHERES,
  AUDIO_KINDS,
  CLIP_KINDS,
  CLIP_STATES,
  FEATURES,
  GLASS_STYLES,
} from '@/protocol/vocabulary';

export type Atmosphere = (typeof ATMOSPHERES)[number];
export type GlassStyle = (typeof GLASS_STYLES)[number];
export type Feature = (typeof FEATURES)[number];
export type ClipKind = (typeof CLIP_KINDS)[number];

/** Colours are `#RRGGBB`, upper case. */
export interface Theme {
  atmosphere: Atmosphere;
  accent: string;
  gradientFrom: string;
  gradientTo: string;
  glassStyle: GlassStyle;
}

/** The text record, and the answer to `info`. */
export interface ComputerInfo {
  id: string;
  name: string;
  ver: string;
  /** "1" when the computer encrypts the link. */
  sec?: string;
}

export interface Display {
  id: string;
  name: string;
  width: number;
  height: number;
}

export interface Profile {
  id: string;
  name: string;
}

export interface AudioSource {
  id: string;
  name: string;
  kind: (typeof AUDIO_KINDS)[number];
  volume: number;
  muted: boolean;
  /** True where a change also alters what the player hears. */
  audible?: boolean;
}

/** `message` says what to do. `buffer.start` cures the code `buffer-off`. */
export interface Warning {
  code: string;
  message: string;
}

export interface Status {
  bufferFilledSec: number;
  bufferLengthSec: number;
  maxExtendedSec: number;
  memUsedMB: number;
  memLimitMB: number;
  recording: boolean;
  recordingStartedAt: string | null;
  micOn: boolean;
  systemAudioOn: boolean;
  displays: Display[];
  activeDisplayIds: string[];
  profiles: Profile[];
  activeProfileId: string | null;
  audioSources: AudioSource[];
  sessionId: string | null;
  features: string[];
  warnings: Warning[];
}

export interface Clip {
  id: string;
  title: string;
  kind: ClipKind;
  durationMs: number;
  sizeBytes: number;
  savedAt: string;
  thumbnailJpegBase64: string | null;
  state: (typeof CLIP_STATES)[number];
  /** Who asked for it: null when nobody did, absent on a desktop that doesn't say. */
  requestId?: string | null;
  /** Why a `failed` entry failed. */
  reason?: string;
}

export interface Frame {
  atMs: number;
  jpegBase64: string;
}

/** Linear peak from 0 to 1, by audio source id. */
export type Peaks = Record<string, number>;
