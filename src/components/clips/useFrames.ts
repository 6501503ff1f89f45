import { useIsFocused } from '@react-navigation/native';
import { delay, range } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Clip, Frame } from '@/protocol/model.type';
import { followNewest } from '@/src/libs/newest-wins';
import { createThumbnailQueue } from '@/src/libs/thumbnail-queue';
import { requestFrames } from '@/src/service/frames.service';
import { useClips } from '@/src/store/useClips';
import { useIsLive } from '@/src/store/useConnection';
import { useFeature } from '@/src/store/useStatus';

const WIDTHS = { filmstrip: 192, thumbnail: 320, large: 960 };
/** Keeps a fast scroll well under the computer's limit on commands. */
const THUMBNAIL_PACE_MS = 50;

export const middleOf = (clip: Clip) => Math.round(clip.durationMs / 2);

/** Frames cost a computer that is running a game, so only a screen in view asks for them. */
function useMayAsk() {
  const isOffered = useFeature('clip.frames');
  const isLive = useIsLive();
  return useIsFocused() && isOffered && isLive;
}

const requestFrame = async (id: string, atMs: number, width: number) =>
  (await requestFrames({ id, atMs: [atMs], width }))[0];

async function loadThumbnail(id: string) {
  const { byId, setThumbnail } = useClips.getState();
  const clip = byId.get(id);
  if (clip && !clip.thumbnailJpegBase64) {
    const frame = await requestFrame(id, middleOf(clip), WIDTHS.thumbnail);
    if (frame) {
      setThumbnail(id, frame.jpegBase64);
    }
    await delay(THUMBNAIL_PACE_MS);
  }
}

/** Fetches the thumbnails that these clips lack. One that fails waits for the next visit or connection. */
export function useThumbnails(idsInView: string[]) {
  const mayAsk = useMayAsk();
  const queue = useMemo(
    () => (mayAsk ? createThumbnailQueue(loadThumbnail) : undefined),
    [mayAsk],
  );
  useEffect(() => {
    queue?.show(idsInView);
    return () => queue?.show([]);
  }, [queue, idsInView]);
}

/** The last two large frames to arrive while following `atMs`, newest last. */
export function useLargeFrames(id: string, atMs: number) {
  const mayAsk = useMayAsk();
  const [frames, setFrames] = useState<Frame[]>([]);
  const follower = useMemo(
    () =>
      followNewest(
        (wanted: number) => requestFrame(id, wanted, WIDTHS.large),
        frame =>
          setFrames(older => [
            ...older.filter(other => other.atMs !== frame.atMs).slice(-1),
            frame,
          ]),
      ),
    [id],
  );
  useEffect(() => {
    if (mayAsk) {
      follower.want(atMs);
    }
    return follower.withdraw;
  }, [follower, mayAsk, atMs]);
  return frames;
}

/** A JPEG for the middle of each of `count` equal parts, where it has arrived. */
export function useFilmstrip({ id, durationMs }: Clip, count: number) {
  const mayAsk = useMayAsk();
  const [jpegs, setJpegs] = useState(new Map<number, string>());
  const moments = useMemo(
    () => range(count).map(at => Math.round((durationMs * (at + 0.5)) / count)),
    [durationMs, count],
  );
  useEffect(() => {
    async function load() {
      const width = WIDTHS.filmstrip;
      const frames = await requestFrames({ id, atMs: moments, width });
      const arrived = frames.map(each => [each.atMs, each.jpegBase64] as const);
      setJpegs(known => new Map([...known, ...arrived]));
    }
    if (mayAsk && moments.length > 0) {
      void load();
    }
  }, [id, mayAsk, moments]);
  return moments.map(atMs => jpegs.get(atMs));
}
