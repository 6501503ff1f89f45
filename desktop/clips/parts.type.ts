import type { Catalog } from '@/desktop/clips/catalog.service';
import type { Cutter } from '@/desktop/clips/cutter.service';
import type { Ffmpeg } from '@/desktop/clips/ffmpeg.service';
import type { FileAccess } from '@/desktop/clips/file-access.service';
import type { Session } from '@/desktop/clips/session.service';
import type { WorkingFiles } from '@/desktop/clips/working-files';

/** What saves, trims, commands and recovery are built from. */
export interface LibraryParts {
  access: FileAccess;
  catalog: Catalog;
  cutter: Cutter;
  ffmpeg: Ffmpeg;
  session: Session;
  workingFiles: WorkingFiles;
}
