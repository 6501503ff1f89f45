import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, playerWith, test } from './fixtures';
import { readSpan } from './rig/footage';

const profileText = obs =>
  readFileSync(
    path.join(obs.configDir, 'basic/profiles/Gaming/basic.ini'),
    'utf8',
  );

const fixesOffered = async companion =>
  (await companion.pageState()).checklist.flatMap(item => item.fix?.id ?? []);

test.describe('on a stock profile', () => {
  test.use({
    obsOptions: { stock: true, profile: { Audio: { SampleRate: 44_100 } } },
  });

  test('"Set up OBS" gets to a clip, and nothing changes before the click', async ({
    obs,
    companion,
    phone,
    player,
    page,
  }) => {
    await player.seesWarnings('buffer-disabled');
    await player.isRefused('buffer-disabled', 'replay.save');
    await player.isRefused('buffer-disabled', 'buffer.start');
    expect(profileText(obs)).not.toContain('RecRB');

    await page.goto(companion.pageUrl);
    await page.getByRole('button', { name: 'Set up OBS' }).click();
    await expect(page.getByRole('button', { name: 'Set up OBS' })).toBeHidden();
    await obs.untilBuffered(2);

    expect(phone.status()).toMatchObject({
      warnings: [],
      bufferLengthSec: 30,
      maxExtendedSec: 300,
      profiles: [{ name: 'Gaming' }],
    });
    const { file, tappedAt } = await player.save();
    expect((await readSpan(file)).to).toBeAbout(tappedAt);
    expect(profileText(obs)).toContain('RecRBTime=330');
    expect(readdirSync(path.join(obs.configDir, 'basic/profiles'))).toEqual([
      'Gaming',
    ]);
    expect(await fixesOffered(companion)).toEqual([]);
  });
});

test.describe('with the buffer stopped', () => {
  test.use({ obsOptions: { startBuffer: false } });

  test('"Start replay buffer" is offered only while it is the cure', async ({
    obs,
    companion,
    player,
  }) => {
    await player.seesWarnings('buffer-off');
    await player.isRefused('buffer-off', 'replay.save');
    expect(await fixesOffered(companion)).toEqual(['start-buffer']);

    rmSync(obs.videoDir, { recursive: true });
    await player.seesWarnings('folder-missing');
    await player.isRefused('folder-missing', 'buffer.start');
    await player.isRefused('folder-missing', 'record.start');
    expect(await fixesOffered(companion)).toEqual(['create-folder']);
    expect(await companion.act('fix', { id: 'create-folder' })).toBeNull();
    await player.seesWarnings('buffer-off');

    await Promise.all([
      player.command('buffer.start'),
      player.command('buffer.start'),
    ]);
    await player.seesWarnings();
    await obs.untilBuffered(1);
    await player.save();

    await obs.client.call('StopReplayBuffer');
    await player.seesWarnings('buffer-off');
    await player.sees({ bufferFilledSec: 0 });
  });
});

test.describe('with default keyframes', () => {
  test.use({ obsOptions: { defaultKeyframes: true } });

  test('their fix lets a short recording hold footage', async ({
    obs,
    companion,
    player,
  }) => {
    expect(await fixesOffered(companion)).toEqual(['keyframes']);
    expect(await companion.act('fix', { id: 'keyframes' })).toBeNull();
    expect(await fixesOffered(companion)).toEqual([]);

    await obs.untilBuffered(0.5);
    await player.command('record.start');
    await obs.untilBuffered(4);
    const { clip } = await player.saved(await player.command('record.stop'));
    expect(clip.durationMs).toBeGreaterThan(1000);
  });
});

test.describe('with a short buffer', () => {
  test.use({ obsOptions: { bufferSeconds: 4 } });

  test('the meters promise no more than OBS holds', async ({
    obs,
    companion,
    phone,
    player,
  }) => {
    await player.seesWarnings('buffer-short');
    expect(await fixesOffered(companion)).toEqual(['set-up']);
    await obs.untilBuffered(5);
    await player.sees({
      bufferFilledSec: 3,
      bufferLengthSec: 3,
      maxExtendedSec: 3,
    });
    expect((await player.save()).clip.durationMs).toBeGreaterThan(2900);

    const { memoryUsage } = await obs.client.call('GetStats');
    expect(phone.status().memUsedMB).toBeAbout(memoryUsage, 20);
    expect(phone.status().memLimitMB).toBeAbout(os.totalmem() / 2 ** 20, 1);
  });
});

test('while OBS is out of reach, the warning says why', async ({
  obs,
  companion,
  phone,
}) => {
  const file = path.join(obs.configDir, 'global.ini');
  const original = readFileSync(file, 'utf8');
  await companion.kill();
  writeFileSync(file, original.replace('ServerPassword=', '$&other'));
  await companion.open();
  const player = playerWith(await companion.connect(phone.token), obs);
  await player.seesWarnings('obs-password');

  writeFileSync(
    file,
    original.replace('ServerEnabled=true', 'ServerEnabled=false'),
  );
  await player.seesWarnings('obs-server-off');
  rmSync(file);
  await player.seesWarnings('obs-missing');
  writeFileSync(file, original);
  await player.seesWarnings();
});

test.describe('after a set-up that was cut short', () => {
  const detour = { profileName: 'ClipPerch set-up' };
  const ownProfileOnly = {
    activeProfileId: 'Gaming',
    profiles: [{ name: 'Gaming' }],
  };

  test.use({ obsOptions: { stock: true } });
  test.beforeEach(async ({ obs, player }) => {
    await obs.client.call('CreateProfile', detour);
    await player.sees({ activeProfileId: detour.profileName });
  });

  test("OBS is brought back to the player's profile", async ({
    obs,
    companion,
    phone,
  }) => {
    await companion.kill();
    await companion.open();
    await playerWith(await companion.connect(phone.token), obs).sees(
      ownProfileOnly,
    );
  });

  test('the next set-up works, and removes what was left', async ({
    companion,
    player,
  }) => {
    await player.command('profile.apply', { id: 'Gaming' });
    expect(await companion.act('fix', { id: 'set-up' })).toBeNull();
    await player.sees({ ...ownProfileOnly, warnings: [] });
  });
});
