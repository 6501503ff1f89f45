import { clamp } from 'es-toolkit';
import type { EngineStatus } from '@/protocol/computer/engine.type';
import type { AudioSource, Clip } from '@/protocol/model.type';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';
import type { Footage } from '@/dev/demo/sample-footage';

export interface SampleClip {
  clip: Clip;
  footage: Footage;
}

/** Everything that the sample computer remembers. */
export interface SampleState {
  /** The status, but for the two figures that follow from the clock. */
  setup: Omit<EngineStatus, 'bufferFilledSec' | 'memUsedMB'>;
  bufferStartedAtMs: number;
  /** Newest first. */
  library: SampleClip[];
  clipsMade: number;
}

const PROFILES = [
  { id: 'balanced', name: 'Balanced', megabitsPerSec: 20 },
  { id: 'high-quality', name: 'High quality', megabitsPerSec: 40 },
  { id: 'low-impact', name: 'Low impact', megabitsPerSec: 8 },
] as const;

const IDLE_MEMORY_MB = 310;
/** Little enough to be seen filling, enough for a first tap to be worth keeping. */
const HEAD_START_SEC = 8;

export const audioSource = (
  id: string,
  name: string,
  kind: AudioSource['kind'],
  volume: number,
): AudioSource => ({ id, name, kind, volume, muted: false });

export function createSampleState(heldSec = HEAD_START_SEC): SampleState {
  return {
    bufferStartedAtMs: Date.now() - heldSec * 1000,
    library: [],
    clipsMade: 0,
    setup: {
      bufferLengthSec: 30,
      maxExtendedSec: 600,
      memLimitMB: 4096,
      recording: false,
      recordingStartedAt: null,
      micOn: true,
      systemAudioOn: true,
      displays: [
        { id: 'main', name: 'Main monitor', width: 2560, height: 1440 },
        { id: 'side', name: 'Side monitor', width: 1920, height: 1080 },
        { id: 'tv', name: 'TV', width: 3840, height: 2160 },
      ],
      activeDisplayIds: ['main'],
      profiles: PROFILES.map(({ id, name }) => ({ id, name })),
      activeProfileId: PROFILES[0].id,
      audioSources: [
        audioSource('mic', 'Headset mic', 'mic', 80),
        audioSource('system', 'Speakers', 'system', 100),
        audioSource('game', 'Game', 'app', 90),
        audioSource('chat', 'Voice chat', 'app', 70),
        audioSource('music', 'Music', 'app', 35),
        audioSource('browser', 'Browser', 'app', 50),
      ],
      sessionId: `session-${Date.now()}`,
      warnings: [],
    },
  };
}

export function bytesPerSecond({ setup }: SampleState): number {
  const profile =
    PROFILES.find(({ id }) => id === setup.activeProfileId) ?? PROFILES[0];
  return (profile.megabitsPerSec * 1e6) / 8;
}

export function readStatus(state: SampleState): EngineStatus {
  const runningSec = Math.floor((Date.now() - state.bufferStartedAtMs) / 1000);
  const bufferFilledSec = isBufferOff(state)
    ? 0
    : clamp(runningSec, 0, state.setup.maxExtendedSec);
  const bufferMB = (bufferFilledSec * bytesPerSecond(state)) / 2 ** 20;
  return {
    ...state.setup,
    bufferFilledSec,
    memUsedMB: Math.round(IDLE_MEMORY_MB + bufferMB),
  };
}

export const isBufferOff = ({ setup }: SampleState): boolean =>
  setup.warnings.some(({ code }) => code === BUFFER_OFF_WARNING);
