import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startPlainDesktop } from '@/dev/simulator/plain-desktop';
import { servePreview } from '@/dev/simulator/preview-server';
import { startSampleComputer } from '@/dev/simulator/sample-computer';
import { driveApp } from './app';

const STAYS_ON_MACHINE = /^(data:|blob:|(http|ws):\/\/127\.0\.0\.1[:/])/;

async function provideComputers(start, provide) {
  const started = [];
  await provide(async options => {
    const computer = await start(options);
    started.push(computer);
    return computer;
  });
  await Promise.all(started.map(computer => computer.stop()));
}

export const test = base.extend({
  sampleComputer: ({}, provide) =>
    provideComputers(startSampleComputer, provide),
  plainDesktop: ({}, provide) => provideComputers(startPlainDesktop, provide),

  /** Fails the test on any page error, and on any request that leaves the machine. */
  async app({ page }, provide) {
    const preview = await servePreview();
    const faults = [];
    const check = request =>
      STAYS_ON_MACHINE.test(request.url()) || faults.push(request.url());
    page.on('pageerror', error => faults.push(error.stack));
    page.on('request', check);
    page.on('websocket', check);
    await provide(await driveApp(page, preview.url));
    preview.close();
    expect(faults).toEqual([]);
  },
});

export { expect };

/** Retries, since text that is still fading in has too little contrast. */
export async function expectAccessible(page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(serious).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
