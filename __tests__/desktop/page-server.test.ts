import { readFileSync } from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import fc from 'fast-check';
import {
  askPage,
  postAction,
  watchPage,
} from '@/__tests__/desktop/support/page-client';
import {
  cleanUp,
  startTestCompanion,
  until,
} from '@/__tests__/desktop/support/test-companion';
import { requestPairing } from '@/__tests__/support/test-phone';

let companion;
let openPage;
const post = (...request) => postAction(companion, ...request);

beforeEach(async () => {
  openPage = jest.fn();
  companion = await startTestCompanion({ openPage });
  openPage.mockClear();
});
afterEach(cleanUp);

describe('other web pages', () => {
  test.each([
    { Host: 'site.example' },
    { Host: 'site.example:47801', Origin: 'http://site.example:47801' },
    { Host: 'localhost.site.example' },
    { Origin: 'https://site.example' },
    { Origin: 'http://127.0.0.1:1' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
  ])('can neither read nor operate it with %j', async headers => {
    expect((await askPage(companion, '/api/events', { headers })).status).toBe(
      403,
    );
    expect((await post('settings', { name: 'Taken' }, headers)).status).toBe(
      403,
    );
    expect(companion.identity().name).toBe('Studio PC');
  });

  test('may not frame it or add to it', async () => {
    const { status, headers } = await askPage(companion, '/');

    expect(status).toBe(200);
    expect(headers['x-frame-options']).toBe('DENY');
    expect(headers['content-security-policy']).toMatch(
      /default-src 'self';.*frame-ancestors 'none'/,
    );
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });
});

test.each(['/../main.ts', '/%2e%2e/main.ts', '/..%2fmain.ts'])(
  "serves nothing outside the page's folder at %s",
  async target => {
    expect([400, 404]).toContain((await askPage(companion, target)).status);
  },
);

describe('live state', () => {
  test('shows a paired phone, but never its key or token', async () => {
    const { states } = await watchPage(companion);
    const { token } = await companion.pair('Pixel');
    await until(() => states.at(-1).phones[0]?.connected);

    const stored = readFileSync(
      path.join(companion.dataDir, 'phones.json'),
      'utf8',
    );
    expect(JSON.stringify(states)).not.toContain(
      JSON.parse(stored).phones[0].key,
    );
    expect(JSON.stringify(states) + stored).not.toContain(token);
  });

  test('is sent only when it differs', async () => {
    const { states } = await watchPage(companion);
    const reads = jest.spyOn(companion.engine, 'checklist');
    await until(() => reads.mock.calls.length > 0);

    companion.engine.items = [{ id: 'obs', state: 'ok' }];
    await until(() => states.at(-1).checklist.length > 0);

    expect(states).toHaveLength(2);
  });

  test('stops for a page that has left, so that a prompt opens a new one', async () => {
    (await watchPage(companion)).leave();
    await askPage(companion, '/');

    await requestPairing({ port: companion.port });

    expect(openPage).toHaveBeenCalledTimes(1);
  });
});

test('an answer counts only for the prompt that it names', async () => {
  const first = await requestPairing({ port: companion.port });
  const { id } = companion.gate.prompt();
  first.close();
  await until(() => !companion.gate.prompt());
  await requestPairing({ port: companion.port });

  expect(await post('answer', { id, allowed: true })).toEqual({
    status: 422,
    message: expect.stringContaining('That request has ended'),
  });
  expect(companion.phones()).toEqual([]);
});

describe('typed input', () => {
  test.each([
    ['quickSeconds', ' 45 ', 45],
    ['quickSeconds', '45s', 45],
    ['quickSeconds', '45,0 Seconds', 45],
    ['quickSeconds', '４５', 45],
    ['keptMinutes', '010 MIN', 10],
    ['name', '\u0000 Living \n room\t', 'Living room'],
    ['name', "<b>Zoë's</b> 🎮", "<b>Zoë's</b> 🎮"],
  ])('reads %s %j as %j', async (field, typed, value) => {
    expect(await post('settings', { [field]: typed })).toEqual({ status: 204 });
    expect(companion.settings()[field]).toBe(value);
  });

  test.each([
    [{ quickSeconds: '' }, 'whole number of seconds from 5 to 300'],
    [{ quickSeconds: '4' }, 'from 5 to 300'],
    [{ quickSeconds: '10 min' }, 'number of seconds'],
    [{ quickSeconds: '90', keptMinutes: '1' }, 'Enter 60 or less'],
    [{ keptMinutes: '1,5' }, 'whole number of minutes'],
    [{ keptMinutes: '61' }, 'from 1 to 60'],
    [{ name: '  ' }, 'Enter a name'],
    [{ name: 'x'.repeat(61) }, '60 characters or fewer'],
  ])('refuses %j, saying why for its field', async (input, reason) => {
    const before = companion.settings();

    const { fields } = await post('settings', input);

    expect(fields).toEqual({
      [Object.keys(input)[0]]: expect.stringContaining(reason),
    });
    expect(companion.settings()).toBe(before);
  });

  test('refuses a body that is too long or is not JSON', async () => {
    expect((await post('settings', { name: 'x'.repeat(9000) })).status).toBe(
      413,
    );
    expect(
      (await askPage(companion, '/api/settings', { body: '{' })).status,
    ).toBe(422);
  });

  test('takes or refuses any JSON, and never fails on it', async () => {
    const field = fc.constantFrom(
      'name',
      'quickSeconds',
      'keptMinutes',
      'accent',
      'atmosphere',
      'id',
      'allowed',
      '__proto__',
    );
    const value = fc.jsonValue({ maxDepth: 2 });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('settings', 'theme', 'answer', 'revoke', 'fix'),
        fc.oneof(value, fc.dictionary(field, value, { maxKeys: 2 })),
        async (action, input) => {
          expect([204, 422]).toContain((await post(action, input)).status);
        },
      ),
    );
  });
});
