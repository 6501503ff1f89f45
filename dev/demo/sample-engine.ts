import { delay, noop } from 'es-toolkit';
import type {
  CaptureEngine,
  EngineCommands,
  EngineEvent,
} from '@/protocol/computer/engine.type';
import { Refusal } from '@/protocol/computer/refusal';
import { LIMITS, TIMINGS } from '@/protocol/limits';
import type { AudioSource } from '@/protocol/model.type';
import { createSignal } from '@/protocol/signal';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';
import { cutFootage, pictureAt } from '@/dev/demo/sample-footage';
import { samplePeaks } from '@/dev/demo/sample-levels';
import {
  addClip,
  findClip,
  freeTitle,
  type ClipDraft,
} from '@/dev/demo/sample-library';
import {
  createSampleState,
  isBufferOff,
  readStatus,
  type SampleState,
} from '@/dev/demo/sample-state';

interface SampleEngineOptions {
  state?: SampleState;
  /** Stands for the disk: a clip is saved once this resolves. */
  writeFile?(): Promise<void>;
}

const WRITE_MS = 450;

/** A capture application without a game, a screen or a disk. */
export function createSampleEngine({
  state = createSampleState(),
  writeFile = () => delay(WRITE_MS),
}: SampleEngineOptions = {}): CaptureEngine {
  const { setup } = state;
  const events = createSignal<EngineEvent>();

  function save(requestId: string, draft: ClipDraft) {
    const { kind } = draft;
    events.emit({ type: 'clip.saving', payload: { requestId, kind } });
    writeFile().then(
      () => {
        const clip = addClip(state, { ...draft, requestId });
        events.emit({ type: 'clip.saved', payload: { requestId, clip } });
      },
      ({ message: reason }: Error) =>
        events.emit({
          type: 'clip.failed',
          payload: { requestId, kind, reason },
        }),
    );
  }

  function changeAudio(
    matches: (source: AudioSource) => boolean,
    change: Partial<AudioSource>,
  ) {
    setup.audioSources = setup.audioSources.map(source =>
      matches(source) ? { ...source, ...change } : source,
    );
    const isLive = (wanted: AudioSource['kind']) =>
      setup.audioSources.some(({ kind, muted }) => kind === wanted && !muted);
    setup.micOn = isLive('mic');
    setup.systemAudioOn = isLive('system');
  }

  function restartBuffer() {
    state.bufferStartedAtMs = Date.now();
    setup.warnings = setup.warnings.filter(
      ({ code }) => code !== BUFFER_OFF_WARNING,
    );
  }

  const commands: EngineCommands = {
    'replay.save'({ seconds }, requestId) {
      if (isBufferOff(state)) {
        throw new Refusal(BUFFER_OFF_WARNING, 'The replay buffer is off');
      }
      if (readStatus(state).bufferFilledSec === 0) {
        throw new Refusal('buffer-empty', 'The replay buffer is still empty');
      }
      save(requestId, {
        kind: seconds === undefined ? 'quick' : 'extended',
        durationMs: Math.min(
          Math.round((seconds ?? setup.bufferLengthSec) * 1000),
          setup.maxExtendedSec * 1000,
          Date.now() - state.bufferStartedAtMs,
        ),
      });
    },
    'record.start'() {
      if (setup.recording) {
        throw new Refusal('recording', 'A recording is already running');
      }
      setup.recording = true;
      setup.recordingStartedAt = new Date().toISOString();
    },
    'record.stop'(_, requestId) {
      if (!setup.recordingStartedAt) {
        throw new Refusal('not-recording', 'Nothing is being recorded');
      }
      const elapsedMs = Date.now() - Date.parse(setup.recordingStartedAt);
      setup.recording = false;
      setup.recordingStartedAt = null;
      save(requestId, { kind: 'session', durationMs: Math.max(1, elapsedMs) });
    },
    'audio.set': ({ sourceId, ...change }) =>
      changeAudio(({ id }) => id === sourceId, change),
    'audio.mic': ({ on }) =>
      changeAudio(({ kind }) => kind === 'mic', { muted: !on }),
    'audio.system': ({ on }) =>
      changeAudio(({ kind }) => kind === 'system', { muted: !on }),
    'display.set'({ ids }) {
      setup.activeDisplayIds = ids;
    },
    'profile.apply'({ id }) {
      if (id === setup.activeProfileId) {
        return;
      }
      if (setup.recording) {
        throw new Refusal('recording', 'Stop recording to change the profile');
      }
      setup.activeProfileId = id;
      restartBuffer();
    },
    'buffer.start'() {
      if (isBufferOff(state)) {
        restartBuffer();
      }
    },
    // A sample computer has no file browser or clipboard for these to show in.
    'clip.reveal': noop,
    'clip.copy': noop,
    'clip.delete'({ id }) {
      state.library = state.library.filter(({ clip }) => clip.id !== id);
      events.emit({ type: 'clip.removed', payload: { id } });
    },
    'clip.trim'({ id, startMs, endMs }, requestId) {
      const { clip, footage } = findClip(state, id);
      const from = startMs / clip.durationMs;
      const to = endMs / clip.durationMs;
      save(requestId, {
        kind: 'trim',
        title: `${clip.title} (trimmed)`.slice(0, LIMITS.nameChars),
        durationMs: endMs - startMs,
        sizeBytes: Math.round(clip.sizeBytes * (to - from)),
        footage: cutFootage(footage, from, to),
      });
    },
    'clip.rename'({ id, title }) {
      const entry = findClip(state, id);
      const clip = { ...entry.clip, title: freeTitle(state, title, id) };
      entry.clip = clip;
      events.emit({
        type: 'clip.saved',
        payload: { requestId: clip.requestId ?? null, clip },
      });
    },
  };

  return {
    commands,
    status: () => readStatus(state),
    clips: () => state.library.map(({ clip }) => clip),
    subscribe: events.subscribe,
    async frames({ id, atMs: moments }) {
      const { clip, footage } = findClip(state, id);
      return moments.map(atMs => ({
        atMs,
        jpegBase64: pictureAt(footage, atMs / clip.durationMs),
      }));
    },
    watchLevels(listener) {
      const timer = setInterval(
        () => listener(samplePeaks(setup.audioSources, Date.now())),
        TIMINGS.levelsIntervalMs,
      );
      return () => clearInterval(timer);
    },
  };
}
