import { delay, noop, once } from 'es-toolkit';
import type { ObsConnection } from '@/desktop/obs/connection.service';
import { diskProblem } from '@/desktop/obs/diagnosis';
import type { Outputs } from '@/desktop/obs/outputs.service';
import { refusal } from '@/desktop/obs/problems';
import { newTag, playersOwn } from '@/desktop/obs/save-tag';

const PROGRESS_POLL_MS = 50;
const STUCK_AFTER_MS = 10_000;

/** Has OBS write its whole buffer to a file. Call `write` for one save at a time. */
export function createBufferWriter(obs: ObsConnection, outputs: Outputs) {
  function runningBuffer() {
    const { buffer } = outputs.facts();
    if (!buffer) {
      throw refusal('buffer-stopped');
    }
    return buffer;
  }

  /** This count moves only while a save is being written. */
  async function writtenBytes() {
    const { outputName } = runningBuffer();
    return (await obs.call('GetOutputStatus', { outputName })).outputBytes;
  }

  async function setTag(tag: string) {
    const { outputName, naming } = runningBuffer();
    const { format, extension } = playersOwn(naming);
    // OBS writes MP4 faster than MKV, and its automatic remuxing makes no copy of one.
    // But an MP4 that a full disk cuts short doesn't play at all.
    const facts = outputs.facts();
    const asMp4 = tag && facts.profile.fitsMp4 && !diskProblem(facts);
    await obs.call('SetOutputSettings', {
      outputName,
      outputSettings: {
        format: format + tag,
        extension: asMp4 ? 'mp4' : extension,
      },
    });
  }
  // If this fails, OBS is gone or its buffer stopped, and either resets the format.
  const restoreFormat = () => setTag('').catch(noop);

  let bytesAtRest: Promise<number>;
  let nextFile: Promise<string>;
  let announce: (file: string) => void;
  function noteRest() {
    bytesAtRest = writtenBytes().catch(() => 0);
    nextFile = new Promise(resolve => (announce = resolve));
  }
  noteRest();
  obs.on('ReplayBufferSaved', ({ savedReplayPath }) => {
    announce(savedReplayPath);
    noteRest();
  });
  obs.on('ReplayBufferStateChanged', () => {
    bytesAtRest = Promise.resolve(0);
  });

  /** Waits for as long as OBS keeps writing. OBS says nothing of a save that fails. */
  async function follow(
    file: Promise<string>,
    bytes: number,
    onProgress = noop,
  ) {
    let deadline = performance.now() + STUCK_AFTER_MS;
    while (performance.now() < deadline) {
      const path = await Promise.race([file, delay(PROGRESS_POLL_MS)]);
      if (path) {
        return path;
      }
      const latest = await writtenBytes();
      if (latest !== bytes) {
        bytes = latest;
        deadline = performance.now() + STUCK_AFTER_MS;
        onProgress();
      }
    }
    return null;
  }

  /** OBS can crash when a save is queued behind another, such as a hotkey's. */
  async function untilAtRest() {
    const [file, atRest] = [nextFile, bytesAtRest];
    await atRest;
    const bytes = await writtenBytes();
    if (bytes === (await atRest)) {
      return bytes;
    }
    await follow(file, bytes);
    return writtenBytes();
  }

  /** `file` is the next that OBS announces. If it bears the tag, its footage ends at `endsAt`. */
  async function write(tag: string) {
    const bytes = await untilAtRest();
    // The name is fixed by the first byte, and a hotkey pressed after that needs its own.
    const onProgress = once(restoreFormat);
    try {
      await setTag(tag);
      const [announced, endsAt] = [nextFile, performance.now()];
      await obs.call('SaveReplayBuffer');
      const file = await follow(announced, bytes, onProgress);
      if (!file) {
        throw refusal('save-unfinished');
      }
      return { file, endsAt };
    } finally {
      await onProgress();
    }
  }

  return { newTag: () => newTag(runningBuffer().naming), write, restoreFormat };
}
