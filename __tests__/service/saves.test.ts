import { state } from '@/__tests__/support/remote';
import {
  clip,
  launchConnected,
  launchScripted,
  pass,
} from '@/__tests__/support/scripted';

const rows = () => state.saves.saves.map(save => save.state);

async function tapQuickReplay() {
  const rig = await launchConnected();
  void state.saves.quickReplay();
  return { ...rig, requestId: rig.computer.sent('replay.save')[0].id };
}

async function reconnect(computer, list) {
  await computer.drop();
  await pass(1000);
  await computer.connect();
  await computer.emit('clips', { list });
}

test('the first tap goes at once, and no other for a second or while it is pending', async () => {
  const { computer } = await tapQuickReplay();
  await computer.answer();
  await pass(999);
  void state.saves.quickReplay();
  expect(computer.sent('replay.save')).toHaveLength(1);
  await pass(1);
  void state.saves.quickReplay();
  await computer.run(2000);
  void state.saves.quickReplay();
  expect(computer.sent('replay.save').map(({ payload }) => payload)).toEqual([
    {},
    {},
  ]);
});

test('only `clip.saved` is success, once, with the true length', async () => {
  const { computer, remote, requestId } = await tapQuickReplay();
  await computer.answer();
  await computer.emit('clip.saving', { requestId });
  await computer.run(3 * 60_000 + 5000);
  expect([rows(), remote.haptics, remote.toasts]).toEqual([['saving'], [], []]);

  await computer.emit('clip.saved', {
    clip: clip('a', { durationMs: 59_700 }),
    requestId,
  });
  await computer.emit('clip.saved', {
    clip: clip('a', { thumbnailJpegBase64: 'AAAA' }),
    requestId,
  });
  expect([rows(), remote.haptics, remote.toasts]).toEqual([
    [],
    ['success'],
    ['Clip saved · 1:00'],
  ]);
  expect(state.clips.byId.get('a').thumbnailJpegBase64).toBe('AAAA');
});

test('haptics can be switched off', async () => {
  const { computer, remote } = await launchConnected();
  state.settings.update({ hapticsOn: false });
  await computer.emit('clip.saved', { clip: clip('a') });
  expect([remote.haptics, remote.toasts]).toEqual([[], ['Clip saved · 0:30']]);
});

test('no acknowledgement in 3 s frees the button, is not resent, and a late clip still counts', async () => {
  const { computer, remote, requestId } = await tapQuickReplay();
  await computer.run(2999);
  expect(state.pending.controls).toEqual(['quick']);
  await computer.run(5000);
  expect([state.pending.controls, rows(), remote.toasts]).toEqual([
    [],
    ['unconfirmed'],
    ["Computer didn't respond"],
  ]);
  await computer.emit('clip.saved', { clip: clip('a'), requestId });
  expect([rows(), remote.haptics, computer.sent('replay.save').length]).toEqual(
    [[], ['failure', 'success'], 1],
  );
});

test.each([
  ['ack', { ok: false, message: 'The buffer is off' }, 'The buffer is off'],
  ['error', { error: 'Busy' }, 'Busy'],
  ['replay.denied', {}, 'The computer refused'],
  ['result', { allowed: false }, 'The computer refused'],
  ['clip.failed', { reason: 'Disk full' }, 'Clip not saved · Disk full'],
])('%s %j is a refusal, told once', async (type, payload, toast) => {
  const { computer, remote } = await tapQuickReplay();
  await computer.answer(type, payload);
  expect([remote.toasts, remote.haptics, state.pending.controls]).toEqual([
    [toast],
    ['failure'],
    [],
  ]);
});

test('`clip.saved` can itself be the acknowledgement', async () => {
  const { computer, remote } = await tapQuickReplay();
  await computer.answer('clip.saved', { clip: clip('a') });
  expect([rows(), remote.haptics, state.pending.controls]).toEqual([
    [],
    ['success'],
    [],
  ]);
});

test('a save that never ends is unconfirmed until it is dismissed', async () => {
  const { computer, requestId } = await tapQuickReplay();
  await computer.answer();
  await computer.run(5 * 60_000);
  expect(rows()).toEqual(['unconfirmed']);
  state.saves.dismiss(requestId);
  expect(rows()).toEqual([]);
});

test("a hotkey's or another phone's clip does not settle ours", async () => {
  const { computer } = await tapQuickReplay();
  await computer.answer();
  await computer.emit('clip.saving', { requestId: null });
  await computer.emit('clip.saving', { requestId: 'theirs' });
  expect(rows()).toHaveLength(3);
  await computer.emit('clip.saved', { clip: clip('a'), requestId: null });
  await computer.emit('clip.saved', { clip: clip('b'), requestId: 'theirs' });
  expect(state.saves.saves).toMatchObject([
    { id: computer.sent('replay.save')[0].id, state: 'saving' },
  ]);
  expect(state.clips.ids).toEqual(['b', 'a']);
});

test("a plain desktop's outcome settles the oldest save of its kind", async () => {
  const { computer } = await launchConnected();
  for (const tap of [
    () => state.saves.extendedReplay(120),
    state.saves.quickReplay,
  ]) {
    void tap();
    await computer.answer();
    await computer.emit('clip.saving');
  }
  await computer.emit('clip.saved', { clip: clip('a') });
  expect(state.saves.saves).toMatchObject([
    { kind: 'extended', state: 'saving' },
  ]);
  await computer.emit('clip.failed', { reason: 'Disk full' });
  expect(state.saves.saves).toMatchObject([
    { kind: 'extended', state: 'failed', reason: 'Disk full' },
  ]);
});

test('a list that runs ahead of `clip.saved` does not cost the cue', async () => {
  const { computer, remote } = await tapQuickReplay();
  await computer.answer();
  await computer.emit('clips', { list: [clip('a')] });
  expect(remote.haptics).toEqual([]);
  await computer.emit('clip.saved', { clip: clip('a') });
  expect([rows(), remote.haptics, state.clips.ids]).toEqual([
    [],
    ['success'],
    ['a'],
  ]);
});

test.each([
  ['saved', [], ['a']],
  ['saving', ['saving'], []],
  ['failed', ['failed'], []],
  [undefined, ['unconfirmed'], []],
])(
  'after a drop, a save listed as %s reads %j',
  async (listed, expectedRows, expectedClips) => {
    const { computer, remote, requestId } = await tapQuickReplay();
    await computer.answer();
    await reconnect(
      computer,
      listed ? [clip('a', { state: listed, requestId })] : [],
    );
    expect([rows(), state.clips.ids, remote.haptics]).toEqual([
      expectedRows,
      expectedClips,
      [],
    ]);
  },
);

test('nothing is queued while the link is down', async () => {
  const { computer } = await launchConnected();
  await computer.drop();
  expect(await state.saves.quickReplay()).toBe(false);
  await pass(1000);
  await computer.connect();
  expect(computer.sent('replay.save')).toEqual([]);
});

test('a new session clears the clips, and reconnecting does not', async () => {
  const { computer } = await launchConnected({ sessionId: 'one' });
  await computer.emit('clip.saved', {
    clip: clip('a', { thumbnailJpegBase64: 'AAAA' }),
  });
  await reconnect(computer, [clip('a')]);
  expect(state.clips.byId.get('a').thumbnailJpegBase64).toBe('AAAA');
  await computer.tick({ sessionId: 'two' });
  expect(state.clips.ids).toEqual([]);
});

test('a clip is removed only once its deletion is acknowledged, and a late thumbnail does not bring it back', async () => {
  const { computer, remote } = await launchConnected();
  await computer.emit('clip.saved', { clip: clip('a') });
  void state.clips.remove('a');
  await computer.answer('ack', { ok: false, message: 'In use' });
  void state.clips.remove('a');
  expect(state.clips.ids).toEqual(['a']);
  await computer.answer();
  await computer.emit('clip.saved', {
    clip: clip('a', { thumbnailJpegBase64: 'AAAA' }),
  });
  expect([state.clips.ids, remote.haptics]).toEqual([[], ['success']]);
});

describe('with a desktop that has its own habits', () => {
  const justNow = () => ({ savedAt: new Date().toISOString() });

  test('an id used again is a new clip', async () => {
    const { computer, remote } = await launchConnected();
    await computer.emit('clip.saved', { clip: clip('1') });
    await reconnect(computer, []);
    await computer.emit('clip.saved', { clip: clip('1') });
    void state.clips.remove('1');
    await computer.answer();
    await computer.emit('clip.saved', { clip: clip('1', justNow()) });
    expect([state.clips.ids, remote.haptics.length]).toEqual([['1'], 3]);
  });

  test('a first list that comes only with the first save does not cost the cue', async () => {
    const { computer, remote } = await launchScripted();
    await computer.connect();
    void state.saves.quickReplay();
    await computer.emit('clips', { list: [clip('a', justNow())] });
    await computer.answer('clip.saved', { clip: clip('a') });
    expect([rows(), remote.haptics]).toEqual([[], ['success']]);
  });

  test('an unconfirmed save is settled by its own clip alone', async () => {
    const { computer } = await tapQuickReplay();
    const old = clip('old', { savedAt: '2020-01-01T00:00:00Z' });
    await reconnect(computer, [old]);
    void state.clips.copy('old');
    await computer.answer('clip.saved', { clip: clip('copy', justNow()) });
    void state.saves.quickReplay();
    await computer.answer();
    await computer.emit('clips', { list: [clip('next', justNow()), old] });
    await computer.emit('clip.saved', { clip: clip('next') });
    expect(rows()).toEqual(['unconfirmed']);
    await reconnect(computer, [clip('lost', justNow())]);
    expect(rows()).toEqual([]);
  });

  test('repeated progress, a missing kind and Unix times are understood', async () => {
    const { computer } = await launchConnected();
    void state.saves.extendedReplay(120);
    await computer.answer('ok', true);
    await computer.emit('clip.saving');
    await computer.emit('clip.saving');
    const saved = clip('a', {
      kind: undefined,
      state: null,
      savedAt: 1_800_000_000,
      thumbnailJpegBase64: 'AA\r\nAA',
    });
    await computer.emit('clip.saved', { clip: saved }, 17);
    expect([rows(), state.pending.controls]).toEqual([[], []]);
    expect(state.clips.byId.get('a')).toMatchObject({
      savedAt: '2027-01-15T08:00:00.000Z',
      thumbnailJpegBase64: 'AAAA',
    });
  });

  test('a late refusal and a late deletion still count', async () => {
    const { computer } = await tapQuickReplay();
    await computer.run(3500);
    await computer.answer('error', { message: 'Disk full' });
    expect(state.saves.saves).toMatchObject([
      { state: 'failed', reason: 'Disk full' },
    ]);

    await computer.emit('clips', { list: [clip('a')] });
    void state.clips.remove('a');
    await computer.run(3500);
    await computer.answer();
    expect(state.clips.ids).toEqual([]);
  });
});

test('clips and an unsettled save are there again after the demo', async () => {
  const { computer } = await tapQuickReplay();
  await computer.emit('clip.saved', { clip: clip('a'), requestId: null });
  state.demo.enter();
  await pass(500);
  expect([rows(), state.clips.ids]).toEqual([[], []]);
  await state.demo.exit();
  expect([rows(), state.clips.ids]).toEqual([['unconfirmed'], ['a']]);
});
