import { DESKTOP_BROWSER, saveAsNewcomer } from '../support/dev-launcher';
import { expect, test } from './fixtures';

test.use(DESKTOP_BROWSER);

test('`npm run dev:obs` saves real footage', async ({ page, obs }) => {
  await obs.untilBuffered(3);
  await saveAsNewcomer(page, {
    args: ['--obs'],
    env: { ...process.env, ...obs.env },
  });
  expect(obs.files()).toEqual([expect.stringContaining('/Quick Replay ')]);
});
