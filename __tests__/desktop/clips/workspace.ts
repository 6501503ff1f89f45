import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createClipLibrary } from '@/desktop/clips/library.service';

/** A clip library that logs its events, with the steps that tests repeat. */
function observe(library) {
  const events = [];
  let requests = 0;
  library.subscribe(event => events.push(event));

  const outcomes = requestId =>
    events.filter(
      ({ type, payload }) =>
        payload.requestId === requestId && type !== 'clip.saving',
    );

  /** Resolves with the payload of the ticket's outcome: `{clip}` or `{reason}`. */
  async function save(kind, finish) {
    const requestId = `request-${++requests}`;
    await finish(library.begin({ requestId, kind }));
    return outcomes(requestId)[0].payload;
  }

  return {
    ...library,
    events,
    outcomes,
    save,
    adopt: file => save('session', ticket => ticket.adopt(file)),
    replay: (file, { seconds = 30, endOffsetMs = 0 } = {}) =>
      save('quick', async ticket => {
        const buffer = await library.claim(file);
        await ticket.cut(buffer, { seconds, endOffsetMs });
        await buffer.release({ keep: false });
      }),
    send: async (type, payload, requestId = 'command') =>
      library.commands[type](payload, requestId),
    titles: () => library.clips().map(clip => clip.title),
  };
}

/** A data folder and a folder of videos, in which libraries can be opened again and again. */
export function createWorkspace(defaults = {}) {
  const root = mkdtempSync(path.join(os.tmpdir(), 'clipperch-clips-'));
  const dataDir = path.join(root, 'data');
  const videos = path.join(root, "Kim's vidéos, 100%");
  const libraries = [];
  mkdirSync(videos);

  return {
    root,
    dataDir,
    videos,
    path: name => path.join(videos, name),
    names: () => readdirSync(videos).sort(),
    open(options = {}) {
      libraries.push(createClipLibrary({ dataDir, ...defaults, ...options }));
      return observe(libraries.at(-1));
    },
    async remove() {
      await Promise.all(libraries.map(library => library.close()));
      rmSync(root, { recursive: true, force: true });
    },
  };
}
