import fc from 'fast-check';
import {
  formatElapsed,
  formatExactLength,
  formatLength,
} from '@/src/libs/duration';
import { formatEndpoint } from '@/src/libs/endpoint';
import { isSupportedDesktop } from '@/src/libs/version';
import { addressSchema } from '@/src/schema/address.schema';

function read(text) {
  const { error, value } = addressSchema.validate(text);
  return error?.message ?? formatEndpoint(value);
}

test.each([
  ['192.168.1.20', '192.168.1.20:47800'],
  ['  192.168.1.20 : 5000\n', '192.168.1.20:5000'],
  ['WS://192.168.1.20:5000/', '192.168.1.20:5000'],
  ['http://192.168.1.20/', '192.168.1.20:47800'],
  ['192. 168. 1. 20', '192.168.1.20:47800'],
  ['192,168,1,20', '192.168.1.20:47800'],
  ['192.168.001.020', '192.168.1.20:47800'],
  ['192.168.1.20:', '192.168.1.20:47800'],
  ['10.0.0.1 80', '10.0.0.1:80'],
  ['１９２．１６８．１．２０：５０００', '192.168.1.20:5000'],
  ['\u202a192.168.1.20\u202c', '192.168.1.20:47800'],
  ['Study-PC.LOCAL.', 'study-pc.local:47800'],
  ['[FD00::1]:5000', '[fd00::1]:5000'],
  ['fd00::1', '[fd00::1]:47800'],
])('the address %j is %s', (text, expected) =>
  expect(read(text)).toBe(expected),
);

test.each([
  ['8.8.8.8', "isn't on a local network"],
  ['ws://example.com:47800', "isn't on a local network"],
  ['2001:4860::1', "isn't on a local network"],
  ['192.168.1.20:99999', 'port must be'],
  ['192.168.1.20:0', 'port must be'],
  ['192.168.1', 'such as'],
  ['192.168.1.300', 'such as'],
  ['my pc', 'such as'],
  ['fe80::1%wlan0', 'such as'],
  ['', 'such as'],
])('the address %j is refused: %s', (text, cause) =>
  expect(read(text)).toContain(cause),
);

test('whatever is accepted is dialled as written', () => {
  const piece = fc.constantFrom(
    '192.168.1.2',
    '10.0.0.',
    'pc',
    '.local',
    'example.com',
    '::1',
    '[',
    ']',
    ':',
    '80',
    '@',
    '/',
    '#',
    ' ',
    'ws://',
    '%',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), pieces => {
      const { error, value } = addressSchema.validate(pieces.join(''));
      fc.pre(!error);
      expect(
        new URL(`ws://${formatEndpoint(value)}`).hostname.replace(/[[\]]/g, ''),
      ).toBe(value.host);
    }),
  );
});

test('times are rounded before they are split', () => {
  expect([29_700, 59_700, 600_000, 3_599_800].map(formatLength)).toEqual([
    '0:30',
    '1:00',
    '10:00',
    '1:00:00',
  ]);
  expect([30_033, 59_999.6, 3_723_004].map(formatExactLength)).toEqual([
    '00:30.033',
    '01:00.000',
    '62:03.004',
  ]);
  expect([-5, 999, 3_723_999].map(formatElapsed)).toEqual([
    '00:00:00',
    '00:00:00',
    '01:02:03',
  ]);
  fc.assert(
    fc.property(fc.nat(1e8), ms => {
      const [minutes, seconds] = formatExactLength(ms).split(':').map(Number);
      expect([
        Math.round((minutes * 60 + seconds) * 1000),
        seconds < 60,
      ]).toEqual([ms, true]);
    }),
  );
});

test('versions compare by number', () => {
  expect(['2', '2.0.0', 'v2.1', '10.0'].every(isSupportedDesktop)).toBe(true);
  expect(['1.99.9', '0', '', 'new'].some(isSupportedDesktop)).toBe(false);
});
