import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import Joi from 'joi';
import {
  cleanUp,
  onCleanUp,
  temporaryFolder,
} from '@/__tests__/desktop/support/test-companion';
import { openStore } from '@/desktop/storage.service';

const defaults = { label: 'none', sizes: [] };
const schema = Joi.object({
  label: Joi.string().required(),
  sizes: Joi.array().items(Joi.number()).required(),
});

let dataDir;
let file;
const open = () =>
  openStore({ dataDir, name: 'shelf', version: 2, schema, defaults });
const copies = () =>
  fs
    .readdirSync(dataDir)
    .filter(name => name.includes('damaged'))
    .map(name => fs.readFileSync(path.join(dataDir, name), 'utf8'));
const permissionsOf = target => fs.statSync(target).mode.toString(8).slice(-3);

beforeEach(() => {
  dataDir = path.join(temporaryFolder(), 'data');
  file = path.join(dataDir, 'shelf.json');
  open();
});
afterEach(cleanUp);

test('a change is on disk, with its format version, when update returns', () => {
  open().update({ label: 'top' });

  expect(JSON.parse(fs.readFileSync(file, 'utf8'))).toEqual({
    version: 2,
    label: 'top',
    sizes: [],
  });
  expect(open().read()).toEqual({ label: 'top', sizes: [] });
});

test('background changes land in order, for the owner only', async () => {
  const store = open();

  await Promise.all(
    [{ label: 'first', sizes: [1] }, { label: 'last' }].map(
      store.updateInBackground,
    ),
  );

  expect(open().read()).toEqual({ label: 'last', sizes: [1] });
  expect(permissionsOf(file)).toBe('600');
});

test('opening a sound file writes nothing, even one that Notepad saved', () => {
  const text = '\uFEFF{"version":2,"label":"top","sizes":[1]}\r\n';
  fs.writeFileSync(file, text);

  expect(open().read()).toEqual({ label: 'top', sizes: [1] });
  expect(fs.readFileSync(file, 'utf8')).toBe(text);
  expect(copies()).toEqual([]);
});

test('only the owner can read the folder, the file and a damaged copy', () => {
  fs.writeFileSync(file, '{');
  open();

  expect(permissionsOf(dataDir)).toBe('700');
  expect(
    fs
      .readdirSync(dataDir)
      .map(name => permissionsOf(path.join(dataDir, name))),
  ).toEqual(['600', '600']);
});

test.each(['', '{"version":2,"label":"to', '\0\0\0', 'null', '[1]'])(
  'the unreadable file %j is kept once, and the defaults serve',
  text => {
    fs.writeFileSync(file, text);

    expect(open().read()).toEqual(defaults);
    open();
    expect(copies()).toEqual([text]);
  },
);

test('a bad field or entry costs only itself', () => {
  fs.writeFileSync(file, '{"version":2,"label":7,"sizes":[1,{},null,3]}');

  expect(open().read()).toEqual({ label: 'none', sizes: [1, 3] });
  expect(copies()).toHaveLength(1);
});

test('whatever JSON the file holds, what is read passes the schema', () => {
  const anything = fc.jsonValue();
  const nearlyRight = fc.record(
    { version: fc.constant(2), label: anything, sizes: anything },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.oneof(anything, nearlyRight), content => {
      fs.writeFileSync(file, JSON.stringify(content));
      expect(schema.strict().validate(open().read()).error).toBeUndefined();
    }),
    { numRuns: 60 },
  );
});

test('a newer format is refused and left untouched', () => {
  const text = '{"version":3,"labels":["top"]}';
  fs.writeFileSync(file, text);

  expect(open).toThrow(/shelf\.json was written by a newer ClipPerch/);
  expect(fs.readFileSync(file, 'utf8')).toBe(text);
});

test('a write that fails changes nothing', () => {
  const store = open();
  fs.rmSync(dataDir, { recursive: true });
  fs.writeFileSync(dataDir, 'no longer a folder');

  expect(() => store.update({ label: 'top' })).toThrow();
  expect(store.read()).toEqual(defaults);
});

test('a kill in mid-write leaves one whole version', async () => {
  const writer = spawn(
    process.execPath,
    ['scripts/run.mjs', '__tests__/desktop/support/endless-writer.ts', dataDir],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  onCleanUp(() => writer.kill('SIGKILL'));
  await once(writer.stdout, 'data');
  // The folder changes as a write begins.
  const watcher = fs.watch(dataDir, () => writer.kill('SIGKILL'));
  await once(writer, 'exit');
  watcher.close();

  const { label, sizes } = open().read();
  expect(label.length).toBe(4_000_000);
  expect(label.at(-1)).toBe(String(sizes[0] % 10));
  expect(copies()).toHaveLength(0);
});
