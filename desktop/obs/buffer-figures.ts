import os from 'node:os';
import { clamp } from 'es-toolkit';
import type { CaptureSettings } from '@/desktop/companion.type';
import type { OutputFacts } from '@/desktop/obs/outputs.service';
import type { ObsProfile } from '@/desktop/obs/profile.service';

export const BYTES_PER_MB = 1024 * 1024;

/** OBS drops its oldest footage a keyframe at a time, and a queued tap reaches further back. */
const HEADROOM_SEC = 30;
/** Busy gameplay at high quality: 50 Mbit/s at 1080p60. */
const BUSY_BITS_PER_PIXEL = 0.4;
const SIZE_MARGIN = 1.5;
/** The meter runs on between two readings, but no further than this. */
const LONGEST_GUESS_MS = 2500;
const COMPUTER_MEMORY_MB = Math.round(os.totalmem() / BYTES_PER_MB);

export interface Demand extends CaptureSettings {
  /** As measured in this profile's latest replay, if there has been one. */
  megabytesPerSecond?: number;
}

const busyRate = ({ pixelsPerSecond }: ObsProfile) =>
  (pixelsPerSecond * BUSY_BITS_PER_PIXEL) / 8 / BYTES_PER_MB;

/** The limits with which OBS always holds the minutes that the player wants kept. */
export function limitsFor(profile: ObsProfile, demand: Demand) {
  const seconds = demand.keptMinutes * 60 + HEADROOM_SEC;
  const rate = Math.max(busyRate(profile), demand.megabytesPerSecond ?? 0);
  const needed = Math.min(seconds * rate * SIZE_MARGIN, COMPUTER_MEMORY_MB / 2);
  return {
    seconds,
    megabytes: Math.max(Math.ceil(needed), profile.bufferMegabytes),
  };
}

/** True where no size limit would stop the buffer short of half the computer's memory. */
export function outgrowsMemory(
  { buffer, profile }: OutputFacts,
  demand: Demand,
) {
  const fixedRate = (profile.fixedKbps * 1000) / 8 / BYTES_PER_MB;
  const measuredRate = buffer?.maxMegabytes ? 0 : demand.megabytesPerSecond;
  const rate = fixedRate || measuredRate || 0;
  return limitsFor(profile, demand).seconds * rate > COMPUTER_MEMORY_MB / 2;
}

/** The longest window that a full buffer is sure to hold. */
function capacitySec(facts: OutputFacts, demand: Demand) {
  const { buffer, hasBuffer, memoryMB, profile } = facts;
  const sizeLimit = buffer?.maxMegabytes || Infinity;
  // With no replay to measure yet, assume the worst once OBS is as large as the limit.
  const rate =
    demand.megabytesPerSecond ??
    (memoryMB >= sizeLimit ? busyRate(profile) : 0);
  const bySize = sizeLimit / rate;
  const limit = Math.min(bySize, buffer?.maxSeconds ?? profile.bufferSeconds);
  const offered = Math.max(demand.keptMinutes * 60, limit - HEADROOM_SEC);
  return hasBuffer
    ? Math.floor(clamp(limit - profile.keyframeGapSec, 0, offered))
    : 0;
}

function uptimeSec(facts: OutputFacts, isPaused: boolean) {
  const isFilling = facts.uptimeMs > 0 && !facts.isStalled && !isPaused;
  const sinceMs = Math.min(performance.now() - facts.readAt, LONGEST_GUESS_MS);
  return Math.floor((facts.uptimeMs + (isFilling ? sinceMs : 0)) / 100) / 10;
}

/** The meters on the phone's Home. `facts` is missing while OBS is. */
export function bufferFigures(
  facts: OutputFacts | undefined,
  demand: Demand,
  isPaused = false,
) {
  const capacity = facts ? capacitySec(facts, demand) : 0;
  const sizeLimit = facts?.buffer?.maxMegabytes;
  return {
    bufferFilledSec: facts ? Math.min(uptimeSec(facts, isPaused), capacity) : 0,
    bufferLengthSec: Math.min(demand.quickSeconds, capacity || Infinity),
    maxExtendedSec: capacity,
    memUsedMB: Math.round(
      sizeLimit
        ? clamp(facts.memoryMB - facts.emptyMemoryMB, 0, sizeLimit)
        : (facts?.memoryMB ?? 0),
    ),
    memLimitMB: sizeLimit || COMPUTER_MEMORY_MB,
  };
}
