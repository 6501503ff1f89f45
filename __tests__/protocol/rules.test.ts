import fc from 'fast-check';
import { isLocalHost } from '@/protocol/address';
import { accept, receivedThemeSchema } from '@/protocol/model.schema';
import { randomId } from '@/protocol/random-id';
import { pairingCode } from '@/protocol/secure/secrets';
import { trimProblem } from '@/protocol/trim-range';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { createHash } from 'node:crypto';

test.each([
  '10.0.0.1',
  '172.16.0.1',
  '172.31.255.255',
  '192.168.1.20',
  '169.254.3.4',
  '127.0.0.1',
  '::1',
  'fd00::1',
  'fe80::1',
  '::ffff:192.168.1.2',
  'localhost',
  'Study-PC.local',
  'study.local.',
])('%s is local', host => expect(isLocalHost(host)).toBe(true));

test.each([
  '',
  '8.8.8.8',
  '172.32.0.1',
  '100.64.0.1',
  '0.0.0.0',
  '224.0.0.251',
  '010.0.0.1',
  '0x7f.1',
  '2130706433',
  '2001:4860::1',
  '::ffff:8.8.8.8',
  'example.com',
  'pc.local.example.com',
  'example.com/.local',
  'example.com#.local',
  '10.0.0.1@example.com',
  '.local',
  'a b.local',
])('"%s" is not local', host => expect(isLocalHost(host)).toBe(false));

test('a trim is valid exactly when 0 ≤ start < end ≤ duration and it lasts a second', () => {
  const ms = fc.integer({ min: -2000, max: 6000 });
  fc.assert(
    fc.property(ms, ms, ms, (startMs, endMs, duration) => {
      const valid =
        startMs >= 0 &&
        startMs < endMs &&
        endMs <= duration &&
        endMs - startMs >= 1000;
      expect(trimProblem({ startMs, endMs }, duration) === null).toBe(valid);
    }),
    {
      numRuns: 1000,
      examples: [
        [0, 1000, 1000],
        [0, 999, 1000],
      ],
    },
  );
});

test('the pairing code is SHA-256(hash, Np, Nd) mod 10^6', () => {
  const bytes = fc.uint8Array({ minLength: 32, maxLength: 32 });
  const hex = array => Buffer.from(array).toString('hex');
  fc.assert(
    fc.property(bytes, bytes, bytes, (hash, phone, computer) => {
      const digest = createHash('sha256')
        .update(hash)
        .update(phone)
        .update(computer)
        .digest('hex');
      expect(pairingCode(hash, hex(phone), hex(computer))).toBe(
        String(BigInt(`0x${digest}`) % 1_000_000n).padStart(6, '0'),
      );
    }),
  );
});

test('an unknown atmosphere or glass style falls back alone, and colours are normalised', () => {
  const theme = {
    atmosphere: 'lava',
    glassStyle: 7,
    accent: ' #ffe14d',
    gradientFrom: '#abc',
    gradientTo: '112233',
  };
  expect(accept(receivedThemeSchema, theme)).toEqual({
    ...DEFAULT_THEME,
    accent: '#FFE14D',
    gradientFrom: '#AABBCC',
    gradientTo: '#112233',
  });
  expect(
    accept(receivedThemeSchema, { ...theme, accent: 'url(x)' }),
  ).toBeUndefined();
});

test('request ids are UUIDs', () => {
  expect(randomId()).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});
