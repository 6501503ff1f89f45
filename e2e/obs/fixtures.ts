import path from 'node:path';
import { test as base, expect as baseExpect } from '@playwright/test';
import { startBuiltCompanion, type BuiltCompanion } from './rig/companion';
import { startDesk, type Desk } from './rig/desk';
import { startObs, type Obs } from './rig/obs';
import type { ObsOptions } from './rig/obs-settings';
import { eventually } from './rig/processes';

/** How far the picture on the desk may lag on a busy machine. */
const SLACK_MS = 700;

export const expect = baseExpect.extend({
  toBeAbout: (received: number, expected: number, slack = SLACK_MS) => ({
    pass: Math.abs(received - expected) <= slack,
    message: () =>
      `${received} is ${received - expected} from ${expected}; ${slack} is allowed.`,
  }),
});

/** What a player does with a phone, and the files that come of it. */
export function playerWith(phone, obs: Obs) {
  const fileOf = clip =>
    obs.files().find(file => path.parse(file).name === clip.title)!;

  async function command(type, payload?) {
    const tappedAt = Date.now();
    const { id, ...answer } = await phone.request(type, payload);
    expect(answer, type).toEqual({ ok: true });
    return { id, tappedAt };
  }

  async function saved({ id, tappedAt }) {
    const { clip, reason } = (await phone.outcome(id)).payload;
    expect(reason).toBeUndefined();
    return { clip, file: fileOf(clip), tappedAt };
  }

  return {
    command,
    saved,
    fileOf,
    save: (seconds?: number) => command('replay.save', { seconds }).then(saved),
    /** Taps Quick Replay, and returns once OBS has begun to write. */
    async beginSave(seconds?: number) {
      const before = await obs.savedBytes();
      const tap = await command('replay.save', { seconds });
      await eventually(
        'OBS to write',
        async () => (await obs.savedBytes()) > before,
      );
      return tap;
    },
    sees: status => expect.poll(phone.status).toMatchObject(status),
    seesWarnings: (...codes: string[]) =>
      expect
        .poll(() => phone.status().warnings.map(({ code }) => code))
        .toEqual(codes),
    async seesClips(count: number) {
      await expect
        .poll(() => phone.clips().map(({ title }) => title))
        .toHaveLength(count);
      return phone.clips();
    },
    isRefused: async (code: string, type, payload?) =>
      expect(await phone.request(type, payload)).toMatchObject({
        ok: false,
        code,
      }),
  };
}

interface Fixtures {
  obsOptions: ObsOptions;
  obs: Obs;
  companion: BuiltCompanion;
  phone: Awaited<ReturnType<BuiltCompanion['pair']>>;
  player: ReturnType<typeof playerWith>;
}

export const test = base.extend<Fixtures, { desk: Desk }>({
  desk: [
    async ({}, provide) => {
      const desk = await startDesk();
      await provide(desk);
      await desk.stop();
    },
    { scope: 'worker' },
  ],
  obsOptions: [{}, { option: true }],

  async obs({ desk, obsOptions }, provide, testInfo) {
    const obs = await startObs(desk, obsOptions);
    await provide(obs);
    await testInfo.attach('obs.log', { body: obs.program().output() });
    await obs.stop();
  },

  async companion({ obs }, provide) {
    const companion = await startBuiltCompanion(obs);
    await provide(companion);
    const { isRunning, output } = companion.program();
    const survived = isRunning();
    await companion.kill();
    expect(survived, output()).toBe(true);
  },

  async phone({ companion }, provide) {
    const phone = await companion.pair();
    await provide(phone);
    phone.close();
  },

  player: ({ phone, obs }, provide) => provide(playerWith(phone, obs)),
});
