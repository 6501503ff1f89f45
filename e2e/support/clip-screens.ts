import { expect } from '@playwright/test';

export const clipRows = page => page.getByTestId('clip-row');

export const saveRows = page =>
  page.getByTestId('save-row').filter({ visible: true });

export const expectToast = (page, text) =>
  expect(page.getByTestId('toasts')).toContainText(text);

export async function openClips(app, computer) {
  await app.openPaired(computer);
  await app.goToTab('Clips');
}

export async function openNewestClip(app, page, computer) {
  await openClips(app, computer);
  await clipRows(page).first().click();
  await expect(page.getByTestId('clip-detail')).toBeVisible();
}

/** From Home. */
export async function saveAndOpenClips(app, page) {
  await page.getByRole('button', { name: /^Quick Replay/ }).click();
  await app.goToTab('Clips');
}
