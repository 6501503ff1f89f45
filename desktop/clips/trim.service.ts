import path from 'node:path';
import { asyncNoop } from 'es-toolkit';
import PQueue from 'p-queue';
import { explain, refusal } from '@/desktop/clips/failure';
import {
  inputArguments,
  inSeconds,
  mp4Arguments,
  seekArguments,
  seekLeadMs,
} from '@/desktop/clips/ffmpeg-arguments';
import { trimStem } from '@/desktop/clips/file-names';
import { finishClip } from '@/desktop/clips/finish-clip';
import type { LibraryParts } from '@/desktop/clips/parts.type';
import type { CommandMap } from '@/protocol/message.type';

const MOST_WAITING = 50;

type Trim = CommandMap['clip.trim'];

/** Re-encodes, because a stream copy would keep the removed footage back to a keyframe. */
function trimArguments(source: string, output: string, trim: Trim) {
  const seekMs = trim.startMs - seekLeadMs(source, trim.startMs);
  const start = inSeconds(trim.startMs - seekMs);
  const end = inSeconds(trim.endMs - seekMs);
  const kept = `start=${start}:end=${end}`;
  return [
    ...seekArguments(seekMs),
    ...inputArguments(source),
    ...['-vf', `trim=${kept},setpts=PTS-STARTPTS`],
    // Without this, ffmpeg 7.0 falls back to 25 frames a second after `setpts`.
    ...['-fps_mode', 'passthrough'],
    ...['-af', `atrim=${kept},asetpts=PTS-${start}/TB`],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '18'],
    ...['-pix_fmt', 'yuv420p', '-c:a', 'aac', '-b:a', '192k'],
    ...['-movflags', '+faststart', ...mp4Arguments(output)],
  ];
}

/** Makes trimmed copies, one at a time. */
export function createTrimmer(parts: LibraryParts) {
  const { access, catalog, ffmpeg, session, workingFiles } = parts;
  const queue = new PQueue({ concurrency: 1 });
  const accepted = new Set<Trim>();

  const encode = (trim: Trim) =>
    access.read(trim.id, async ({ file }, signal) => {
      const { dir, name } = path.parse(file);
      const unfinished = path.join(dir, workingFiles.unfinishedName());
      await session.rememberFolder(dir);
      return finishClip({
        written: ffmpeg.run('ffmpeg', trimArguments(file, unfinished, trim), {
          signal,
          lowPriority: true,
        }),
        unfinished,
        expectedMs: trim.endMs - trim.startMs,
        stem: trimStem(name),
      });
    });

  async function start(payload: Trim, requestId: string) {
    if (!ffmpeg.isPresent()) {
      throw refusal('ffmpeg-missing');
    }
    if (accepted.size >= MOST_WAITING) {
      throw refusal('busy');
    }
    // Counted before anything is awaited, so that a delete right behind it sees it.
    const trim = { ...payload };
    accepted.add(trim);
    await access.read(trim.id, asyncNoop).catch(error => {
      accepted.delete(trim);
      throw error;
    });

    const request = { requestId, kind: 'trim' } as const;
    catalog.announceSaving(request);
    void queue.add(async () => {
      try {
        const copy = await encode(trim).finally(() => accepted.delete(trim));
        await catalog.add(request, copy.file, copy.durationMs);
      } catch (error) {
        const { message } = explain(error, "This clip couldn't be trimmed.");
        catalog.announceFailed(request, message);
      }
    });
  }

  return {
    start,
    isTrimming: (id: string) => [...accepted].some(trim => trim.id === id),
    idle: () => queue.onIdle(),
  };
}

export type Trimmer = ReturnType<typeof createTrimmer>;
