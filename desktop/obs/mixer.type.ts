import type { AudioSource } from '@/protocol/model.type';

export type Master = 'mic' | 'system';

export type FaderChange = Partial<Pick<AudioSource, 'volume' | 'muted'>>;

/** Rows of the mixer that one program looks after. Volume is linear: 50 is −6 dB. */
export interface MixerSection {
  sources(): AudioSource[];
  /** Resolves once `sources()` shows the change. */
  set(source: AudioSource, change: FaderChange): Promise<void>;
  /** Picks up whatever no event announces. */
  refresh(): Promise<void>;
  setMetersOn(on: boolean): void;
}
