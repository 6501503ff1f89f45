// Run by network.sh. Each check goes on from the one before.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { after, test } from 'node:test';
import { retry } from 'es-toolkit';
import { execa } from 'execa';
import { WebSocket } from 'ws';

assert.ok(process.env.CLIPPERCH_ISOLATED, 'Use `npm run test:mdns`.');

const ADDRESS = '192.168.77.1';
const NEW_ADDRESS = '192.168.77.9';
const NOT_PRIVATE = '203.0.113.2';
const PAGE_URL = 'http://127.0.0.1:47801/';
const DATA_DIR = `${process.env.HOME}/.local/share/clipperch`;

const ip = words => execa('ip', words.split(' '));
const nodeOnComputer = (args, options) =>
  execa(
    'ip',
    ['netns', 'exec', 'computer', process.execPath, ...args],
    options,
  );
const eventually = check =>
  retry(async () => check(), { retries: 20, delay: 500 });

writeFileSync('/run/browser', '#!/bin/sh\necho "$1" >> /run/opened\n', {
  mode: 0o700,
});
const startCompanion = () =>
  nodeOnComputer(['build/desktop/main.mjs'], {
    env: { BROWSER: '/run/browser' },
    reject: false,
  });

const changeSettings = change =>
  nodeOnComputer([
    '--eval',
    'fetch(process.argv[1], { method: "POST", body: process.argv[2] })',
    `${PAGE_URL}api/settings`,
    JSON.stringify(change),
  ]);

async function browse() {
  const { stdout } = await execa({
    lines: true,
  })`avahi-browse --resolve --parsable --terminate _capcompanion._tcp`;
  return stdout
    .filter(line => line.startsWith('='))
    .map(line => {
      const [host, address, port, text] = line.split(';').slice(6);
      const entries = [...text.matchAll(/"(\w+)=([^"]*)"/g)];
      const record = Object.fromEntries(entries.map(entry => entry.slice(1)));
      return { host, address, port, ...record };
    });
}

function expectListed(name, address) {
  const { id } = JSON.parse(readFileSync(`${DATA_DIR}/identity.json`, 'utf8'));
  const host = `clipperch-${id.slice(0, 8)}.local`;
  return eventually(async () =>
    assert.deepEqual(await browse(), [
      { host, address, port: '47800', id, name, ver: '2.2.0', sec: '1' },
    ]),
  );
}

const expectUnlisted = () =>
  eventually(async () => assert.deepEqual(await browse(), []));

async function askName(options) {
  const socket = new WebSocket(`ws://${ADDRESS}:47800`, options);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'info', payload: {} }));
  const [answer] = await once(socket, 'message');
  socket.close();
  return JSON.parse(answer).payload.name;
}

const companion = startCompanion();
after(() => companion.kill('SIGKILL'));

test('the first run opens the settings page', () =>
  eventually(() =>
    assert.equal(readFileSync('/run/opened', 'utf8'), `${PAGE_URL}\n`),
  ));

test('Avahi finds it, with its text record, once the computer has an address', async () => {
  await ip(`-n computer address add ${ADDRESS}/24 dev lan`);
  await expectListed('studio', ADDRESS);
});

test('it answers a phone that dials its address or either of its names', async () => {
  const [{ host }] = await browse();
  for (const dialled of [ADDRESS, host, 'studio.local']) {
    assert.equal(
      await askName({ origin: `http://${dialled}:47800` }),
      'studio',
    );
  }
});

test('it hangs up on a peer whose address is not private', async () => {
  await ip(`address add ${NOT_PRIVATE}/32 dev lo`);
  await ip(`-n computer route add ${NOT_PRIVATE} via 192.168.77.2`);
  await assert.rejects(askName({ localAddress: NOT_PRIVATE }), {
    code: 'ECONNRESET',
  });
});

test('another machine cannot reach the settings page', () =>
  assert.rejects(once(connect(47801, ADDRESS), 'connect'), {
    code: 'ECONNREFUSED',
  }));

test('a second copy points to the first, and quits', async () => {
  const { exitCode, stderr } = await startCompanion();
  assert.equal(exitCode, 1);
  assert.equal(
    stderr,
    `ClipPerch is already running. Its settings are at ${PAGE_URL}`,
  );
});

test('the announcement follows a rename', async () => {
  await changeSettings({ name: "Sam's PC no. 2" });
  await expectListed("Sam's PC no. 2", ADDRESS);
});

test('the announcement follows the server switch', async () => {
  await changeSettings({ serverOn: false, name: 'Den' });
  await expectUnlisted();
  await assert.rejects(askName(), { code: 'ECONNREFUSED' });
  for (const serverOn of [true, false, true]) {
    await changeSettings({ serverOn });
  }
  await expectListed('Den', ADDRESS);
});

test('the announcement follows a new address', async () => {
  await ip(`-n computer address delete ${ADDRESS}/24 dev lan`);
  await ip(`-n computer address add ${NEW_ADDRESS}/24 dev lan`);
  await expectListed('Den', NEW_ADDRESS);
});

test('Ctrl+C withdraws the announcement and quits cleanly', async () => {
  companion.kill('SIGINT');
  const { exitCode, stdout, stderr } = await companion;
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
  assert.ok(stdout.includes(PAGE_URL));
  await expectUnlisted();
});
