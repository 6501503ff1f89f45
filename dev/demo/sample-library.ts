import { Refusal } from '@/protocol/computer/refusal';
import { LIMITS } from '@/protocol/limits';
import type { Clip, ClipKind } from '@/protocol/model.type';
import {
  footageOfTake,
  pictureAt,
  type Footage,
} from '@/dev/demo/sample-footage';
import {
  bytesPerSecond,
  type SampleClip,
  type SampleState,
} from '@/dev/demo/sample-state';

export type ClipDraft = Pick<Clip, 'kind' | 'durationMs'> &
  Partial<Clip> & { footage?: Footage };

const TITLES: Record<ClipKind, string> = {
  quick: 'Replay',
  extended: 'Extended replay',
  session: 'Recording',
  trim: 'Trim',
};

/** Spreads whole numbers evenly over 0 to 1, so that neighbouring clips differ. */
const scatter = (take: number) => (take * 0.618) % 1;

export function findClip(state: SampleState, id: string): SampleClip {
  const entry = state.library.find(({ clip }) => clip.id === id);
  if (!entry) {
    throw new Refusal('unknown-clip', 'That clip is no longer there');
  }
  return entry;
}

/** Numbers a title that another clip has, as a folder of files would. */
export function freeTitle(state: SampleState, wanted: string, ownId: string) {
  const isTaken = (title: string) =>
    state.library.some(
      ({ clip }) =>
        clip.id !== ownId && clip.title.toLowerCase() === title.toLowerCase(),
    );
  let title = wanted;
  for (let copy = 2; isTaken(title); copy++) {
    const suffix = ` (${copy})`;
    title = wanted.slice(0, LIMITS.nameChars - suffix.length) + suffix;
  }
  return title;
}

export function addClip(state: SampleState, draft: ClipDraft): Clip {
  const { footage = footageOfTake(state.clipsMade), ...facts } = draft;
  const take = ++state.clipsMade;
  const id = `clip-${take}`;
  const bytesPerMs = (bytesPerSecond(state) / 1000) * (0.9 + scatter(take) / 5);
  const clip: Clip = {
    id,
    sizeBytes: Math.round(facts.durationMs * bytesPerMs),
    savedAt: new Date().toISOString(),
    thumbnailJpegBase64: pictureAt(footage, 0.5),
    state: 'saved',
    requestId: null,
    ...facts,
    title: freeTitle(state, facts.title ?? `${TITLES[facts.kind]} ${take}`, id),
  };
  state.library.unshift({ clip, footage });
  return clip;
}
