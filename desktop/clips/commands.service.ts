import { answerInTime } from '@/desktop/answer-in-time';
import {
  copyFileToClipboard,
  moveToTrash,
  revealFile,
} from '@/desktop/clips/desktop.service';
import { explain, refusal } from '@/desktop/clips/failure';
import { safeStem } from '@/desktop/clips/file-names';
import type { ClipCommands } from '@/desktop/clips/library.type';
import { moveToFreeName } from '@/desktop/clips/move-file';
import type { LibraryParts } from '@/desktop/clips/parts.type';
import type { Trimmer } from '@/desktop/clips/trim.service';

const inTime = (work: () => Promise<unknown>) =>
  answerInTime(work, () => refusal('still-working'));

export function createCommands(
  { access, catalog }: LibraryParts,
  trimmer: Trimmer,
): ClipCommands {
  const fileOf = (id: string) => access.read(id, async record => record.file);

  async function change(
    id: string,
    failure: string,
    work: (file: string) => Promise<void>,
  ) {
    if (trimmer.isTrimming(id)) {
      throw refusal('being-trimmed');
    }
    try {
      await inTime(() => access.change(id, record => work(record.file)));
    } catch (error) {
      throw explain(error, failure);
    }
  }

  return {
    'clip.reveal': async ({ id }) => revealFile(await fileOf(id)),
    'clip.copy': ({ id }) =>
      inTime(async () => copyFileToClipboard(await fileOf(id))),
    'clip.trim': trimmer.start,

    'clip.rename': ({ id, title }) =>
      change(id, "The file couldn't be renamed.", async file =>
        catalog.setFile(id, await moveToFreeName(file, safeStem(title))),
      ),

    'clip.delete': ({ id }) =>
      change(id, "The file couldn't be moved to the trash.", async file => {
        await moveToTrash(file);
        catalog.remove(id);
      }).catch(error => {
        // A clip whose file was already gone has been unlisted, which is what was asked.
        if (catalog.find(id)) {
          throw error;
        }
      }),
  };
}
