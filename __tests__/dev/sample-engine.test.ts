import { defineConformance } from '@/__tests__/support/conformance';
import { startGate } from '@/__tests__/support/servers';

defineConformance({
  test,
  expect,
  async start() {
    const { pair, stop } = await startGate();
    return { phone: await pair(), connectAnother: () => pair(), stop };
  },
});
