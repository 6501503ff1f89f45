import { create } from 'zustand';
import type { EventMap } from '@/protocol/message.type';
import type { Feature, Status } from '@/protocol/model.type';
import { changesAnything } from '@/src/libs/changes-anything';
import { createRecordingClock } from '@/src/libs/recording-clock';
import { runCommand } from '@/src/service/command.service';

/** Each command resolves to whether the computer acknowledged it. */
interface StatusState extends Status {
  /** When the recording began, on the clock of `performance.now()`. */
  recordingSince: number | null;
  startRecording(): Promise<boolean>;
  startBuffer(): Promise<boolean>;
  setMic(on: boolean): Promise<boolean>;
  setSystemAudio(on: boolean): Promise<boolean>;
  setDisplays(ids: string[]): Promise<boolean>;
  applyProfile(id: string): Promise<boolean>;
  receive(tick: EventMap['status']): void;
  reset(): void;
}

export const useStatus = create<StatusState>((set, get, store) => {
  let clock = createRecordingClock();

  /** Shows a change once it is acknowledged. The next tick has the last word. */
  async function once(acknowledged: Promise<boolean>, change: Partial<Status>) {
    const done = await acknowledged;
    if (done) {
      set(change);
    }
    return done;
  }

  return {
    bufferFilledSec: 0,
    bufferLengthSec: 0,
    maxExtendedSec: 0,
    memUsedMB: 0,
    memLimitMB: 0,
    recording: false,
    recordingStartedAt: null,
    recordingSince: null,
    micOn: false,
    systemAudioOn: false,
    displays: [],
    activeDisplayIds: [],
    profiles: [],
    activeProfileId: null,
    audioSources: [],
    sessionId: null,
    features: [],
    warnings: [],

    startRecording() {
      clock.noteRequest();
      return runCommand('record.start', {}, 'record');
    },
    startBuffer: () => runCommand('buffer.start', {}, 'buffer'),
    setMic: on => once(runCommand('audio.mic', { on }, 'mic'), { micOn: on }),
    setSystemAudio: on =>
      once(runCommand('audio.system', { on }, 'system'), { systemAudioOn: on }),
    setDisplays: ids => runCommand('display.set', { ids }, 'display'),
    applyProfile: id => runCommand('profile.apply', { id }, 'profile'),

    receive({ now, ...fields }) {
      const { recording, recordingStartedAt } = { ...get(), ...fields };
      const change = {
        ...fields,
        recordingSince: clock.since({ recording, recordingStartedAt, now }),
      };
      if (changesAnything(get(), change)) {
        set(change);
      }
    },

    reset() {
      clock = createRecordingClock();
      set(store.getInitialState());
    },
  };
});

export const useFeature = (feature: Feature) =>
  useStatus(state => state.features.includes(feature));

export const offers = (feature: Feature) =>
  useStatus.getState().features.includes(feature);
