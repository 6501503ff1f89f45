import { expect, test } from '@playwright/test';
import { DESKTOP_BROWSER, saveAsNewcomer } from './support/dev-launcher';

test.use(DESKTOP_BROWSER);

test('with `npm run dev` a newcomer pairs, approves and saves', async ({
  page,
}) => {
  const phone = await saveAsNewcomer(page);
  await expect(phone.getByRole('heading', { name: 'Sample PC' })).toBeVisible();

  const tablet = { width: 1180, height: 820 };
  await page.setViewportSize(tablet);
  expect(await phone.owner().boundingBox()).toEqual({ x: 0, y: 0, ...tablet });
});
