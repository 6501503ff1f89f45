import fc from 'fast-check';
import { framesLike } from '@/__tests__/support/arbitraries';
import { eventually, sleep } from '@/__tests__/support/cleanup';
import { openRawSocket, startGate } from '@/__tests__/support/servers';
import { connectTestPhone } from '@/__tests__/support/test-phone';
import { LIMITS } from '@/protocol/limits';

const acks = phone => phone.messages.filter(({ type }) => type === 'ack');

test('a repeated request id is carried out once', async () => {
  const computer = await startGate();
  const phone = await computer.pair();
  expect((await phone.request('replay.save', {}, 'same')).ok).toBe(true);
  expect((await phone.request('replay.save', {}, 'same')).code).toBe(
    'duplicate',
  );
  expect(computer.carriedOut).toEqual(['replay.save']);
});

test.each([
  ['replay.save', { seconds: -5 }, 'invalid'],
  ['replay.save', { seconds: 1e300 }, 'invalid'],
  ['audio.mic', { on: 'false' }, 'invalid'],
  ['audio.set', { sourceId: 'nobody', muted: true }, 'not-found'],
  ['clip.delete', { id: '../../etc/passwd' }, 'not-found'],
  ['display.set', { ids: [] }, 'invalid'],
])('refuses %s %j as %s', async (type, payload, code) => {
  const computer = await startGate();
  expect(await (await computer.pair()).request(type, payload)).toMatchObject({
    ok: false,
    code,
  });
  expect(computer.carriedOut).toEqual([]);
});

test('an engine fault is a refusal that leaks no detail', async () => {
  const computer = await startGate();
  computer.commands['record.start'] = () =>
    Promise.reject(new Error('/home/sam/secret'));
  expect(await (await computer.pair()).request('record.start')).toMatchObject({
    ok: false,
    message: 'Something went wrong on the computer',
  });
});

test('past the rate, commands are refused and none is lost', async () => {
  const computer = await startGate();
  const phone = await computer.pair();
  const sent = 4 * LIMITS.commandsPerSecond;
  for (let count = 0; count < sent; count += 1) {
    phone.send('audio.mic', { on: true });
  }
  await eventually(() => expect(acks(phone)).toHaveLength(sent));
  const refused = acks(phone).filter(
    ({ payload }) => payload.code === 'too-fast',
  );
  expect(refused.length).toBeGreaterThan(0);
  expect(computer.carriedOut).toHaveLength(sent - refused.length);
});

test('an oversized message closes that phone only', async () => {
  const computer = await startGate();
  const [loud, quiet] = [await computer.pair(), await computer.pair()];
  loud.send('replay.save', { padding: 'x'.repeat(10 * LIMITS.commandChars) });
  await loud.closed;
  expect(computer.carriedOut).toEqual([]);
  expect((await quiet.request('replay.save')).ok).toBe(true);
});

test('a long list arrives whole, with thumbnails for the newest 20 only', async () => {
  const computer = await startGate();
  const first = await computer.pair();
  const requests = await Promise.all(
    Array.from({ length: 25 }, () => first.request('replay.save')),
  );
  await Promise.all(requests.map(({ id }) => first.outcome(id)));
  await first.request('clip.rename', {
    id: first.clips()[0].id,
    title: 'نصر 🏆 100%',
  });

  const clips = (
    await connectTestPhone({ port: computer.port, token: first.token })
  ).clips();
  expect(JSON.stringify(clips).length).toBeGreaterThan(65_535);
  expect(clips.map(clip => clip.thumbnailJpegBase64 !== null)).toEqual(
    Array.from({ length: 25 }, (_, index) => index < 20),
  );
  expect(clips[0].title).toBe('نصر 🏆 100%');
});

test('levels flow only to the phone that asked, and only until it says stop', async () => {
  const computer = await startGate();
  const [watcher, other] = [await computer.pair(), await computer.pair()];
  const levels = phone =>
    phone.messages.filter(({ type }) => type === 'audio.levels').length;
  await watcher.request('audio.levels', { on: true });
  await watcher.next('audio.levels', ({ peaks }) =>
    Object.values(peaks).some(peak => peak > 0),
  );
  await watcher.request('audio.levels', { on: false });
  const before = levels(watcher);
  await sleep(300);
  expect([levels(watcher), levels(other)]).toEqual([before, 0]);
});

test('arbitrary messages from a paired phone never break the computer', async () => {
  const computer = await startGate();
  const owner = await computer.pair();
  await owner.outcome((await owner.request('replay.save')).id);
  const { audioSources, displays } = owner.status();
  const { id } = owner.clips()[0];
  const frames = framesLike({
    'replay.save': { seconds: 30 },
    'record.start': {},
    'record.stop': {},
    'audio.set': { sourceId: audioSources[0].id, volume: 50, muted: true },
    'audio.mic': { on: true },
    'display.set': { ids: [displays[0].id] },
    'clip.trim': { id, startMs: 0, endMs: 5000 },
    'clip.rename': { id, title: 'Ace' },
    'clip.frames': { id, atMs: [0], width: 160 },
    'audio.levels': { on: true },
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(frames, { minLength: 20, maxLength: 40 }),
      async texts => {
        const phone = await connectTestPhone({
          port: computer.port,
          token: owner.token,
        });
        texts.forEach(phone.transport.send);
        expect((await phone.request('audio.system', { on: true })).ok).toBe(
          true,
        );
        expect(
          acks(phone).filter(({ payload }) => payload.code === 'failed'),
        ).toEqual([]);
        for (const { volume } of computer.engine.status().audioSources) {
          expect(Number.isInteger(volume) && volume >= 0 && volume <= 100).toBe(
            true,
          );
        }
        phone.close();
      },
    ),
    { numRuns: 25 },
  );
});

test('arbitrary messages from a stranger never reach the engine', async () => {
  const computer = await startGate();
  const data = Buffer.alloc(48, 7).toString('base64');
  const frames = framesLike({
    info: {},
    auth: { token: 'a' },
    'noise.pair': { data },
    'noise.resume': { data },
    'noise.data': { data },
    'record.start': {},
  });

  await fc.assert(
    fc.asyncProperty(fc.array(frames, { maxLength: 4 }), async texts => {
      const socket = await openRawSocket(computer.port);
      [...texts, 'the end'].forEach(socket.send);
      expect(await socket.closeCode).toBe(1008);
    }),
  );
  expect(computer.carriedOut).toEqual([]);
  expect((await computer.pair()).status().recording).toBe(false);
});
