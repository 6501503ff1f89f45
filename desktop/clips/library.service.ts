import { createCatalog } from '@/desktop/clips/catalog.service';
import { createCommands } from '@/desktop/clips/commands.service';
import { createCutter } from '@/desktop/clips/cutter.service';
import { createFfmpeg } from '@/desktop/clips/ffmpeg.service';
import { createFileAccess } from '@/desktop/clips/file-access.service';
import { createFrameReader } from '@/desktop/clips/frames.service';
import type {
  ClipLibrary,
  ClipLibraryOptions,
} from '@/desktop/clips/library.type';
import { recover } from '@/desktop/clips/recovery';
import { createSaves } from '@/desktop/clips/saves.service';
import { openSession } from '@/desktop/clips/session.service';
import { keepThumbnails } from '@/desktop/clips/thumbnails.service';
import { createTrimmer } from '@/desktop/clips/trim.service';
import { createWorkingFiles } from '@/desktop/clips/working-files';

/** Everything that the companion does with footage on disk, whatever recorded it. */
export function createClipLibrary(options: ClipLibraryOptions): ClipLibrary {
  const session = openSession(options.dataDir);
  const catalog = createCatalog(session);
  const access = createFileAccess(catalog);
  const ffmpeg = createFfmpeg(options.programFolders);
  const workingFiles = createWorkingFiles();
  const cutter = createCutter(ffmpeg, workingFiles);
  const parts = { access, catalog, cutter, ffmpeg, session, workingFiles };

  const saves = createSaves(parts);
  const trimmer = createTrimmer(parts);
  const frames = createFrameReader(ffmpeg, access);
  const recovered = recover(parts);
  keepThumbnails(catalog, ffmpeg, frames);

  return {
    sessionId: session.id,
    clips: catalog.clips,
    subscribe: catalog.subscribe,
    commands: createCommands(parts, trimmer),
    frames,
    hasFfmpeg: ffmpeg.isPresent,
    isSaving: saves.isSaving,
    begin: saves.begin,
    claim: saves.claim,
    async close() {
      await Promise.all([recovered, saves.close(), access.close()]);
      await trimmer.idle();
      await session.flush();
    },
  };
}
