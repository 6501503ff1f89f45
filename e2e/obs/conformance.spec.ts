import { defineConformance } from '@/__tests__/support/conformance';
import { expect, test } from './fixtures';
import { startBuiltCompanion } from './rig/companion';
import { startObs } from './rig/obs';

let obs;
let companion;
const tokens = [];

test.beforeAll(async ({ desk }) => {
  obs = await startObs(desk);
  companion = await startBuiltCompanion(obs);
  for (const name of ['Phone', 'Tablet', 'Old phone']) {
    const phone = await companion.pair(name);
    tokens.push(phone.token);
    phone.close();
  }
});

test.afterAll(async () => {
  await companion.kill();
  await obs.stop();
});

async function start() {
  const phones = [];
  async function connectAnother() {
    phones.push(await companion.connect(tokens[phones.length]));
    return phones.at(-1);
  }
  return {
    phone: await connectAnother(),
    connectAnother,
    stop: () => phones.forEach(phone => phone.close()),
  };
}

defineConformance({ test, expect, start });
