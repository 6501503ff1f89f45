// Saves one replay and kills itself at the given step: DATA_DIR BUFFER_FILE STEP
import { watch } from 'node:fs';
import path from 'node:path';
import { createClipLibrary } from '@/desktop/clips/library.service';

const [dataDir, file, fatalStep] = process.argv.slice(2);
const reach = step =>
  step === fatalStep && process.kill(process.pid, 'SIGKILL');

const library = createClipLibrary({ dataDir });
library.subscribe(({ type }) => type === 'clip.saved' && reach('announced'));
watch(
  path.dirname(file),
  (_, name) => name.endsWith('.part') && reach('cutting'),
);

const ticket = library.begin({ requestId: 'tap', kind: 'quick' });
const buffer = await library.claim(file);
reach('claimed');
await ticket.cut(buffer, { seconds: 6, endOffsetMs: 0 });
await buffer.release({ keep: false });
reach('released');
process.exit();
