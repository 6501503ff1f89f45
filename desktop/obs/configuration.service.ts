import type { ClipLibrary } from '@/desktop/clips/library.type';
import {
  limitsFor,
  outgrowsMemory,
  type Demand,
} from '@/desktop/obs/buffer-figures';
import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import { folderProblem, setupProblem } from '@/desktop/obs/diagnosis';
import type { Outputs } from '@/desktop/obs/outputs.service';
import { coalesce } from '@/desktop/obs/pacing';
import { refuseOn } from '@/desktop/obs/problems';
import { reloadProfile } from '@/desktop/obs/profile-reload.service';
import { profileSection, type ObsProfile } from '@/desktop/obs/profile.service';
import type { Recording } from '@/desktop/obs/recording.service';

/** What streaming services ask for too, so a stream on the same encoder is unharmed. */
export const KEYFRAME_GAP_SEC = 2;

/** Beside a running buffer, a recording begins only at the next keyframe. */
const keyframeSettings = ({ canSetKeyframes, fps }: ObsProfile) =>
  canSetKeyframes && {
    UseAdvanced: true,
    x264Settings: `keyint=${Math.floor(fps * KEYFRAME_GAP_SEC)}`,
  };

/** Starts the replay buffer, and makes the changes for which OBS must stop it first. */
export function createConfiguration(
  obs: ObsConnection,
  outputs: Outputs,
  { library, recording }: { library: ClipLibrary; recording: Recording },
) {
  let isChanging = false;

  async function switchBuffer(to: 'STARTED' | 'STOPPED') {
    await obs.until(
      'ReplayBufferStateChanged',
      ({ outputState }) => outputState.endsWith(to),
      () =>
        obs.call(to === 'STARTED' ? 'StartReplayBuffer' : 'StopReplayBuffer'),
    );
    await outputs.refresh();
  }

  const startProblem = () =>
    setupProblem(outputs.facts()) ?? folderProblem(outputs.facts());

  const startBuffer = coalesce(async () => {
    await outputs.refresh();
    refuseOn(isChanging && 'reconfiguring');
    if (!outputs.facts().buffer) {
      refuseOn(startProblem());
      await switchBuffer('STARTED');
    }
  });

  /** With any output running, OBS would take a new profile's name but not its settings. */
  async function refuseUnlessIdle() {
    const stream = await obs.call('GetStreamStatus');
    const camera = await obs.call('GetVirtualCamStatus').catch(nullIfDeclined);
    refuseOn(
      stream.outputActive && 'streaming',
      camera?.outputActive && 'virtual-camera',
    );
  }

  async function withBufferStopped(
    change: () => Promise<unknown>,
    { thenStart = true } = {},
  ) {
    refuseOn(
      isChanging && 'reconfiguring',
      recording.isActive() && 'recording',
      library.isSaving() && 'saving',
    );
    isChanging = true;
    try {
      await refuseUnlessIdle();
      if (outputs.facts().buffer) {
        await switchBuffer('STOPPED');
      }
      await change().finally(async () => {
        await outputs.refresh();
        if (thenStart && !startProblem()) {
          await switchBuffer('STARTED');
        }
      });
    } finally {
      isChanging = false;
    }
  }

  return {
    isChanging: () => isChanging,
    startBuffer,

    async applyProfile(profileName: string) {
      if (isChanging || profileName !== outputs.facts().profile.name) {
        await withBufferStopped(() =>
          obs.call('SetCurrentProfile', { profileName }),
        );
      }
    },

    /** Leaves a profile without a buffer alone: that is for `setUp`. */
    async setLength(demand: Demand) {
      const { buffer, hasBuffer, profile } = outputs.facts();
      const { seconds, megabytes } = limitsFor(profile, demand);
      if (hasBuffer) {
        refuseOn(outgrowsMemory(outputs.facts(), demand) && 'too-long');
        const output = profileSection(obs, profile.outputSection);
        await withBufferStopped(
          () => output.write({ RecRBTime: seconds, RecRBSize: megabytes }),
          { thenStart: buffer !== null },
        );
      }
    },

    async shortenKeyframes() {
      const { profile } = outputs.facts();
      const output = profileSection(obs, profile.outputSection);
      await withBufferStopped(() =>
        output.write({ ...keyframeSettings(profile) }),
      );
    },

    /** Never lowers a limit that the player has set higher. */
    async setUp(demand: Demand) {
      await outputs.refresh();
      const { hasBuffer, profile } = outputs.facts();
      const { seconds, megabytes } = limitsFor(profile, demand);
      refuseOn(
        !profile.supportsBuffer && 'buffer-unsupported',
        outgrowsMemory(outputs.facts(), demand) && 'too-long',
      );
      await withBufferStopped(async () => {
        await profileSection(obs, profile.outputSection).write({
          RecRB: true,
          RecRBTime: Math.max(seconds, profile.bufferSeconds),
          RecRBSize: megabytes,
          ...keyframeSettings(profile),
        });
        if (!hasBuffer) {
          await reloadProfile(obs, profile);
        }
      });
      refuseOn(startProblem());
    },
  };
}
