import { stat } from 'node:fs/promises';
import { isEqual } from 'es-toolkit';
import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import { coalesce } from '@/desktop/obs/pacing';
import { readProfile } from '@/desktop/obs/profile.service';

const SILENT_AFTER_MS = 3000;
const STALLED_AFTER_MS = 3000;

export type OutputFacts = ReturnType<Outputs['facts']>;
export type Outputs = Awaited<ReturnType<typeof watchOutputs>>;
type Setup = Awaited<ReturnType<typeof readSetup>>;

async function readRunningBuffer(obs: ObsConnection) {
  // Its name is in the player's language.
  const { outputs } = await obs.call('GetOutputList');
  const output = outputs.find(
    each => each.outputKind === 'replay_buffer' && each.outputActive,
  );
  if (!output) {
    return null;
  }
  const outputName = String(output.outputName);
  const { outputSettings } = await obs.call('GetOutputSettings', {
    outputName,
  });
  return {
    outputName,
    folder: String(outputSettings.directory),
    naming: {
      format: String(outputSettings.format),
      extension: String(outputSettings.extension),
    },
    maxSeconds: Number(outputSettings.max_time_sec),
    /** 0 when there is no size limit. */
    maxMegabytes: Number(outputSettings.max_size_mb),
  };
}

async function readSetup(obs: ObsConnection) {
  const profile = await readProfile(obs);
  const status = await obs.call('GetReplayBufferStatus').catch(nullIfDeclined);
  return {
    profile,
    hasBuffer: status !== null,
    buffer: status?.outputActive ? await readRunningBuffer(obs) : null,
  };
}

async function readGauges(obs: ObsConnection, { buffer, profile }: Setup) {
  const stats = await obs.call('GetStats');
  const status =
    buffer &&
    (await obs.call('GetOutputStatus', { outputName: buffer.outputName }));
  return {
    readAt: performance.now(),
    uptimeMs: status?.outputDuration ?? 0,
    memoryMB: stats.memoryUsage,
    freeDiskMB: stats.availableDiskSpace,
    // OBS reports a missing folder as a full disk.
    hasFolder:
      stats.availableDiskSpace > 0 ||
      (await stat(profile.folder).then(Boolean, () => false)),
  };
}

/** Keeps what OBS last said about its profile, replay buffer, memory and disk. */
export async function watchOutputs(obs: ObsConnection) {
  let setup: Setup;
  let gauges: Awaited<ReturnType<typeof readGauges>>;
  let isSetupStale = true;
  let askedAt = Infinity;
  let advancedAt = 0;
  let emptyMemoryMB = 0;

  async function read() {
    // OBS announces nothing when its settings window is used, which needs a stopped buffer.
    const isOutdated =
      isSetupStale ||
      (!setup.buffer && !isEqual(await readProfile(obs), setup.profile));
    isSetupStale &&= !isOutdated;
    const nextSetup = isOutdated ? await readSetup(obs) : setup;
    const next = await readGauges(obs, nextSetup);
    if (isOutdated || next.uptimeMs !== gauges.uptimeMs) {
      advancedAt = next.readAt;
    }
    if (next.uptimeMs < 1000) {
      // The lowest reading, since OBS keeps the memory of a buffer that has been emptied.
      emptyMemoryMB = Math.min(emptyMemoryMB || Infinity, next.memoryMB);
    }
    [setup, gauges] = [nextSetup, next];
  }

  const poll = coalesce(async () => {
    askedAt = Math.min(askedAt, performance.now());
    await read().catch(error => {
      isSetupStale = true;
      askedAt = error.code === 'obs-silent' ? askedAt : Infinity;
      throw error;
    });
    askedAt = Infinity;
  });

  function refresh() {
    isSetupStale = true;
    return poll();
  }

  /** A buffer that joins a running encoder gets nothing until the next keyframe. */
  function isStalled() {
    const graceMs = gauges.uptimeMs ? 0 : setup.profile.keyframeGapSec * 1000;
    const stillForMs = gauges.readAt - advancedAt;
    return setup.buffer !== null && stillForMs > STALLED_AFTER_MS + graceMs;
  }

  obs.on('CurrentProfileChanged', refresh);
  // This can come in the middle of a swap, when OBS must not be asked anything.
  obs.on('ProfileListChanged', ({ profiles: allNames }) => {
    setup &&= { ...setup, profile: { ...setup.profile, allNames } };
  });
  obs.on('ReplayBufferStateChanged', ({ outputState }) => {
    if (/(STARTED|STOPPED)$/.test(outputState)) {
      void refresh();
    }
  });
  obs.on('RecordStateChanged', ({ outputState }) => {
    if (outputState.endsWith('RESUMED')) {
      advancedAt = performance.now();
    }
  });
  await refresh();

  return {
    poll,
    refresh,
    facts: () => ({
      ...setup,
      ...gauges,
      /** OBS's memory without a buffer, or 0 if that was never seen. */
      emptyMemoryMB,
      isStalled: isStalled(),
      isSilent: performance.now() - askedAt > SILENT_AFTER_MS,
    }),
  };
}
