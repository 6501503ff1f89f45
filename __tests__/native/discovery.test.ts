import { NativeModules, Platform } from 'react-native';
import { discovery } from '@/src/service/native/discovery.service';
import { moveApp, onIos } from './support/phone';
import { denial, emitScanEvent, withdrawAccess } from './support/zeroconf';

const { RNZeroconf } = NativeModules;
const txt = { id: 'desk-1', name: 'Desk PC', ver: '2.2.0' };

const resolved = Platform.select({
  ios: {
    fullName: 'desk.local._capcompanion._tcp..',
    host: 'desk.local.',
    addresses: ['fe80::1c2b:3aff:fe4d:5e6f', '192.168.1.20', '10.8.0.2'],
  },
  android: {
    fullName: 'fe80::1c2b:3aff:fe4d:5e6f%wlan0._capcompanion._tcp',
    host: 'fe80::1c2b:3aff:fe4d:5e6f%wlan0',
    addresses: ['fe80::1c2b:3aff:fe4d:5e6f%wlan0', '192.168.1.20', '10.8.0.2'],
  },
});
const desk = { ...resolved, name: 'Desk PC', port: 47800, txt };

const breakdown = onIos
  ? { domain: 'DNSSD', code: -65563, message: 'mDNSResponder is not running' }
  : { domain: 'NsdManager', code: 0, message: 'internal error' };

describe('a scan', () => {
  let events;
  let stop;
  beforeEach(() => {
    events = [];
    stop = discovery.scan(event => events.push(event));
  });
  afterEach(() => stop());

  test('browses for the companion service', () => {
    expect(RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
      'capcompanion',
      'tcp',
      'local.',
    ]);
  });

  test('reports a computer by its IPv4 addresses, then its leaving', () => {
    emitScanEvent('Found', { name: 'Desk PC' });
    emitScanEvent('Resolved', desk);
    emitScanEvent('Remove', { name: 'Desk PC' });

    const hosts = ['192.168.1.20', '10.8.0.2'];
    expect(events).toEqual([
      {
        type: 'resolved',
        announcement: { instance: 'Desk PC', hosts, port: 47800, txt },
      },
      { type: 'removed', instance: 'Desk PC' },
    ]);
  });

  test("leaves out an iPhone's access check", () => {
    emitScanEvent('Resolved', {
      ...desk,
      name: 'rnzeroconf-5F1A09C2',
      txt: {},
    });
    expect(events).toEqual([]);
  });

  test('carries on when one computer does not resolve', async () => {
    emitScanEvent('Error', {
      domain: 'RNZeroconf',
      code: 'TIMEOUT',
      message: 'Resolving service Old PC failed: timed out',
      serviceName: 'Old PC',
    });
    await moveApp('inactive', 'active');

    expect(events).toEqual([]);
    expect(RNZeroconf.scan).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', denial],
    ['failed', breakdown],
  ])('that is %s starts again once the app is active', async (type, error) => {
    emitScanEvent('Error', error);
    await moveApp('inactive', 'active', 'inactive', 'active');
    emitScanEvent('Resolved', desk);

    expect(RNZeroconf.scan).toHaveBeenCalledTimes(2);
    expect(events.map(event => event.type)).toEqual([type, 'resolved']);
  });

  test('stays silent and stopped after it is stopped', async () => {
    emitScanEvent('Error', denial);
    stop();
    emitScanEvent('Resolved', desk);
    emitScanEvent('Error', breakdown);
    await moveApp('inactive', 'active');

    expect(events).toEqual([{ type: 'denied' }]);
    expect(RNZeroconf.scan).toHaveBeenCalledTimes(1);
    expect(RNZeroconf.stop.mock.lastCall[0]).toBe(
      RNZeroconf.scan.mock.lastCall[0],
    );
  });
});

describe('access', () => {
  const check = RNZeroconf.checkLocalNetworkAccess;
  beforeEach(withdrawAccess);

  test('that cannot be told is no denial', async () => {
    check.mockResolvedValueOnce('unknown');
    await expect(discovery.requestAccess()).resolves.toBe(true);
  });

  test('is checked once, and again only after a scan is denied', async () => {
    await expect(discovery.requestAccess()).resolves.toBe(true);
    await expect(discovery.requestAccess()).resolves.toBe(true);
    expect(check).toHaveBeenCalledTimes(1);

    withdrawAccess();
    await discovery.requestAccess();
    expect(check).toHaveBeenCalledTimes(2);
  });
});
