import { expect } from '@playwright/test';
import { diskWith } from '@/__tests__/support/disk';
import { pairTestPhone } from '@/__tests__/support/test-phone';

const LOADING = { timeout: 30_000 };

function recordDeviceCalls() {
  window.device = { haptics: [], wakeLocks: 0 };
  navigator.vibrate = pattern => window.device.haptics.push(pattern) > 0;
  const request = async () => {
    window.device.wakeLocks += 1;
    return { release: async () => (window.device.wakeLocks -= 1) };
  };
  Object.defineProperty(navigator, 'wakeLock', { value: { request } });
}

async function tokenFrom(computer) {
  if (computer.issueToken) {
    return computer.issueToken();
  }
  const phone = await pairTestPhone({
    port: computer.port,
    approve: () => [computer.allow()],
  });
  phone.close();
  return phone.token;
}

/** Drives the browser entry at `url` as a player would. */
export async function driveApp(page, url) {
  await page.addInitScript(recordDeviceCalls);
  const button = name => page.getByRole('button', { name });
  const onHome = () => expect(button('Quick Replay')).toBeEnabled(LOADING);

  const app = {
    async open(computer, query = {}) {
      const search = new URLSearchParams([
        ...new URLSearchParams(computer?.query),
        ...Object.entries(query),
      ]);
      await page.goto(`${url}?${search}`);
      await expect(page.getByRole('main').first()).toBeVisible(LOADING);
    },

    /** Through the screens. */
    async pair(computer) {
      await app.open(computer);
      await button(computer.name).click();
      await computer.allow();
      await onHome();
    },

    /** As a phone that was paired earlier. */
    async openPaired(computer) {
      const { id, name, ver, sec } = computer.announcement.txt;
      const token = await tokenFrom(computer);
      const disk = diskWith({
        id,
        name,
        port: computer.port,
        desktopVersion: ver,
        encrypted: sec === '1',
        token,
      });
      const entries = [
        ...disk.storage,
        ...[...disk.secrets].map(([key, value]) => [`secret:${key}`, value]),
      ];
      await page.addInitScript(
        seed => {
          if (!sessionStorage.getItem(seed.token)) {
            sessionStorage.setItem(seed.token, 'seeded');
            seed.entries.forEach(entry => localStorage.setItem(...entry));
          }
        },
        { token, entries },
      );
      await app.open(computer);
      await onHome();
    },

    async enterDemo() {
      await button('Try without a computer').click();
      await onHome();
    },

    async openDemo() {
      await app.open();
      await app.enterDemo();
    },

    goToTab: name => page.getByRole('tab', { name }).click(),
    discovery: event =>
      page.evaluate(report => window.standIns.discovery(report), event),
    announce: ({ announcement }) =>
      app.discovery({ type: 'resolved', announcement }),
    setWifi: on =>
      page.evaluate(onWifi => window.standIns.network({ onWifi }), on),
    haptics: () => page.evaluate(() => window.device.haptics),
    isAwake: () => page.evaluate(() => window.device.wakeLocks > 0),
  };
  return app;
}
