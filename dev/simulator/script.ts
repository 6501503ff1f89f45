import { delay, isUndefined, mapValues, omitBy } from 'es-toolkit';
import { createSampleEngine } from '@/dev/demo/sample-engine';
import { addClip } from '@/dev/demo/sample-library';
import { audioSource, createSampleState } from '@/dev/demo/sample-state';
import type {
  CaptureEngine,
  EngineCommands,
  EngineCommandType,
  EngineEvent,
  EngineStatus,
} from '@/protocol/computer/engine.type';
import { Refusal } from '@/protocol/computer/refusal';
import type { CommandType } from '@/protocol/message.type';
import type { Clip, Theme } from '@/protocol/model.type';
import { createSignal } from '@/protocol/signal';

const WRITE_MS = 200;

export interface SimulatorOptions {
  name?: string;
  theme?: Theme;
  autoApprove?: boolean;
  status?: Partial<EngineStatus>;
  /** How much the buffer holds at the start. It is full unless this is given. */
  heldSec?: number;
  /** How many clips there are already, or the clips themselves, newest first. */
  clips?: number | Partial<Clip>[];
  audioApps?: number;
}

function seededState({
  heldSec = 3600,
  clips = 0,
  audioApps,
}: SimulatorOptions) {
  const state = createSampleState(heldSec);
  const drafts =
    typeof clips === 'number'
      ? Array.from({ length: clips }, () => ({}))
      : clips;
  drafts.toReversed().forEach((draft, index) => {
    const savedAt = new Date(
      Date.now() - (drafts.length - index) * 10_000,
    ).toISOString();
    addClip(state, { kind: 'quick', durationMs: 30_000, savedAt, ...draft });
  });
  if (audioApps !== undefined) {
    state.setup.audioSources = [
      ...state.setup.audioSources.filter(({ kind }) => kind !== 'app'),
      ...Array.from({ length: audioApps }, (_, index) =>
        audioSource(`app-${index + 1}`, `App ${index + 1}`, 'app', 60),
      ),
    ];
  }
  return state;
}

/** The sample engine, with a script to watch it and make it misbehave. */
export function createScriptedEngine(options: SimulatorOptions) {
  const state = seededState(options);
  const received: { id?: string; type: CommandType; payload: unknown }[] = [];
  const faults = new Map<EngineCommandType, () => Promise<void>>();
  const failures: string[] = [];
  const events = createSignal<EngineEvent>();
  let held: Promise<void> | undefined;
  let pinned: Partial<EngineStatus> = {};

  const sample = createSampleEngine({
    state,
    async writeFile() {
      await (held ?? delay(WRITE_MS));
      if (failures.length > 0) {
        throw new Error(failures.shift());
      }
    },
  });
  sample.subscribe(events.emit);

  const commands: EngineCommands = mapValues(
    sample.commands,
    (run, type) => (payload: unknown, id: string) => {
      received.push({ id, type, payload });
      return faults.get(type)?.() ?? run(payload as never, id);
    },
  );

  const engine: CaptureEngine = {
    commands,
    clips: sample.clips,
    subscribe: events.subscribe,
    status: () => ({ ...sample.status(), ...pinned }),
    frames(payload) {
      received.push({ type: 'clip.frames', payload });
      return sample.frames(payload);
    },
    watchLevels(listener) {
      received.push({ type: 'audio.levels', payload: { on: true } });
      const stop = sample.watchLevels(listener);
      return () => {
        received.push({ type: 'audio.levels', payload: { on: false } });
        stop();
      };
    },
  };

  /** Returns its own undoing. */
  function addFault(type: EngineCommandType, fault: () => Promise<void>) {
    faults.set(type, fault);
    return () => faults.delete(type);
  }

  const script = {
    received,
    status: engine.status,
    clips: engine.clips,
    payloadsOf: (wanted: CommandType) =>
      received
        .filter(({ type }) => type === wanted)
        .map(({ payload }) => payload),
    withhold: (type: EngineCommandType) =>
      addFault(type, () => new Promise(() => {})),
    refuse: (type: EngineCommandType, message: string) =>
      addFault(type, () => Promise.reject(new Refusal('scripted', message))),
    failNextSave: (reason: string) => failures.push(reason),
    deleteOnComputer: (id: string) =>
      sample.commands['clip.delete']({ id }, ''),

    setStatus({ bufferFilledSec, memUsedMB, ...setup }: Partial<EngineStatus>) {
      Object.assign(state.setup, setup);
      // These two follow the clock until they are set.
      pinned = {
        ...pinned,
        ...omitBy({ bufferFilledSec, memUsedMB }, isUndefined),
      };
    },

    /** Saves stay under way until the returned function is called. */
    holdSaves() {
      let release: () => void;
      held = new Promise(resolve => (release = resolve));
      return () => {
        held = undefined;
        release();
      };
    },

    /** As a hotkey would. */
    saveOnComputer() {
      const clip = addClip(state, { kind: 'quick', durationMs: 30_000 });
      events.emit({ type: 'clip.saved', payload: { requestId: null, clip } });
      return clip;
    },

    newSession() {
      state.library = [];
      state.setup.sessionId += '+';
    },
  };
  script.setStatus(options.status ?? {});
  return { engine, script };
}
