// What every CaptureEngine must do, seen from a phone. It runs under Jest and Playwright alike.

const statusWhere = async (phone, matches) =>
  matches(phone.status()) ? phone.status() : phone.next('status', matches);

const footage = (phone, seconds) =>
  statusWhere(phone, status => status.bufferFilledSec >= seconds);

const isJpeg = base64 =>
  Buffer.from(base64, 'base64').readUInt16BE() === 0xffd8;

/**
 * `start()` gives `{phone, connectAnother, stop}` on a computer whose buffer runs, with two
 * displays, two profiles, a microphone and system audio. Each test puts back what it changes.
 */
export function defineConformance({ test, expect, start }) {
  function conforms(name, run) {
    test(`conformance: ${name}`, async () => {
      const computer = await start();
      try {
        await run(computer.phone, computer);
      } finally {
        await computer.stop();
      }
    });
  }

  /** Carries out a command, and gives the first status after its acknowledgement. */
  async function done(phone, type, payload) {
    const ack = await phone.request(type, payload);
    expect(ack).toMatchObject({ ok: true });
    const index = phone.messages.findIndex(({ id }) => id === ack.id);
    const following = phone.messages
      .slice(index)
      .find(message => message.type === 'status');
    return {
      id: ack.id,
      status: following?.payload ?? (await phone.next('status')),
    };
  }

  async function saved(phone, type, payload) {
    const { id } = await done(phone, type, payload);
    const outcome = await phone.outcome(id);
    const told = phone.messages.filter(
      message => message.payload.requestId === id,
    );
    expect(told.slice(0, 2).map(message => message.type)).toEqual([
      'clip.saving',
      'clip.saved',
    ]);
    expect(outcome.payload.clip.state).toBe('saved');
    expect(outcome.payload.clip.sizeBytes).toBeGreaterThan(0);
    return outcome.payload.clip;
  }

  async function replay(phone, seconds) {
    await footage(phone, 4);
    return saved(phone, 'replay.save', { seconds });
  }

  conforms('status is whole and consistent', async phone => {
    const status = await footage(phone, 1);
    expect(status.bufferLengthSec).toBeLessThanOrEqual(status.maxExtendedSec);
    expect(status.memUsedMB).toBeLessThanOrEqual(status.memLimitMB);
    expect(status.displays.map(({ id }) => id)).toContain(
      status.activeDisplayIds[0],
    );
    expect(status.profiles.map(({ id }) => id)).toContain(
      status.activeProfileId,
    );
    expect(status).toMatchObject({
      recording: false,
      recordingStartedAt: null,
      sessionId: expect.any(String),
    });
  });

  conforms(
    'a replay reaches every phone, and the list of one that comes later',
    async (phone, { connectAnother }) => {
      const other = await connectAnother();
      const clip = await replay(phone);
      expect(clip.kind).toBe('quick');
      await other.message(
        ({ payload }) =>
          payload.clip?.id === clip.id && payload.clip.thumbnailJpegBase64,
      );
      const [listed] = (await connectAnother()).clips();
      expect(listed).toMatchObject({
        id: clip.id,
        requestId: expect.any(String),
        durationMs: clip.durationMs,
      });
      expect(isJpeg(listed.thumbnailJpegBase64)).toBe(true);
    },
  );

  conforms(
    'an extended replay is as long as asked, or as long as is held',
    async phone => {
      const clip = await replay(phone, 2);
      expect([clip.kind, Math.round(clip.durationMs / 1000)]).toEqual([
        'extended',
        2,
      ]);
      const all = await replay(phone, 86_400);
      expect(all.durationMs).toBeGreaterThan(3000);
      expect(all.durationMs).toBeLessThan(3_600_000);
    },
  );

  conforms(
    'a recording starts once, stops once and becomes a session clip',
    async phone => {
      expect((await phone.request('record.stop')).ok).toBe(false);
      expect((await done(phone, 'record.start')).status).toMatchObject({
        recording: true,
        recordingStartedAt: expect.any(String),
      });
      expect((await phone.request('record.start')).ok).toBe(false);
      const { profiles, activeProfileId } = phone.status();
      const other = profiles.find(({ id }) => id !== activeProfileId);
      expect((await phone.request('profile.apply', { id: other.id })).ok).toBe(
        false,
      );

      await phone.next(
        'status',
        ({ now, recordingStartedAt }) =>
          Date.parse(now) - Date.parse(recordingStartedAt) > 3000,
      );
      expect((await saved(phone, 'record.stop')).kind).toBe('session');
      expect((await phone.next('status')).recording).toBe(false);
    },
  );

  conforms('audio changes show in the next status', async phone => {
    for (const on of [false, true]) {
      expect((await done(phone, 'audio.mic', { on })).status.micOn).toBe(on);
      expect(
        (await done(phone, 'audio.system', { on })).status.systemAudioOn,
      ).toBe(on);
    }
    const {
      id: sourceId,
      volume,
      muted,
    } = phone.status().audioSources.find(({ kind }) => kind === 'system');
    for (const change of [
      { volume: 40, muted: true },
      { volume, muted },
    ]) {
      const { status } = await done(phone, 'audio.set', {
        sourceId,
        ...change,
      });
      expect(
        status.audioSources.find(({ id }) => id === sourceId),
      ).toMatchObject(change);
    }
  });

  conforms('levels are by source id', async phone => {
    await done(phone, 'audio.levels', { on: true });
    const { peaks } = await phone.next('audio.levels', levels =>
      Object.values(levels.peaks).some(peak => peak > 0),
    );
    expect(phone.status().audioSources.map(({ id }) => id)).toEqual(
      expect.arrayContaining(Object.keys(peaks)),
    );
  });

  conforms(
    'the display and the profile change, and the buffer runs again',
    async phone => {
      const { displays, activeDisplayIds, profiles, activeProfileId } =
        phone.status();
      for (const ids of [
        [displays.find(({ id }) => !activeDisplayIds.includes(id)).id],
        activeDisplayIds,
      ]) {
        expect(
          (await done(phone, 'display.set', { ids })).status.activeDisplayIds,
        ).toEqual(ids);
      }
      for (const id of [
        profiles.find(profile => profile.id !== activeProfileId).id,
        activeProfileId,
      ]) {
        await done(phone, 'profile.apply', { id });
        await phone.next(
          'status',
          status =>
            status.activeProfileId === id && status.bufferFilledSec >= 2,
        );
      }
      expect(
        (await done(phone, 'profile.apply', { id: activeProfileId })).status
          .bufferFilledSec,
      ).toBeGreaterThanOrEqual(2);
    },
  );

  conforms(
    'a clip gives frames, and is trimmed, renamed and deleted',
    async phone => {
      const { id } = await replay(phone, 3);
      const frames = await phone.frames({ id, atMs: [0, 1500], width: 160 });
      expect(
        frames.map(frame => [frame.atMs, isJpeg(frame.jpegBase64)]),
      ).toEqual([
        [0, true],
        [1500, true],
      ]);

      expect(
        (await phone.request('clip.trim', { id, startMs: 1000, endMs: 1500 }))
          .ok,
      ).toBe(false);
      const trimmed = await saved(phone, 'clip.trim', {
        id,
        startMs: 500,
        endMs: 2500,
      });
      expect([trimmed.kind, Math.round(trimmed.durationMs / 100)]).toEqual([
        'trim',
        20,
      ]);

      const titles = () =>
        phone
          .clips()
          .filter(clip => [id, trimmed.id].includes(clip.id))
          .map(({ title }) => title);
      for (const clipId of [id, trimmed.id]) {
        await done(phone, 'clip.rename', { id: clipId, title: 'Last stand' });
      }
      expect(titles()).toEqual(['Last stand (2)', 'Last stand']);
      for (const clipId of [id, trimmed.id]) {
        await done(phone, 'clip.delete', { id: clipId });
      }
      expect(titles()).toEqual([]);
    },
  );
}
