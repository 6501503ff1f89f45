import { NativeModules } from 'react-native';
import { network } from '@/src/service/native/network.service';
import {
  emit,
  moveApp,
  networkState,
  settle,
  wifiState,
} from './support/phone';

const change = state => emit('netInfo.networkStatusDidChange', state);

let reports;
let stop;

function watch() {
  reports = [];
  stop = network.watch(({ onWifi }) => reports.push(onWifi));
}

async function watchFromWifi() {
  change(wifiState());
  watch();
  await settle();
}

beforeEach(() => {
  global.fetch = jest.fn(async () => ({ status: 204 }));
});
afterEach(() => stop());

test('says nothing once stopped, even before the first answer', async () => {
  watch();
  reports.length = 0;
  stop();
  await settle();
  change(networkState('none'));

  expect(reports).toEqual([]);
});

test('reports the present network once, and calls nobody', async () => {
  await watchFromWifi();
  change(wifiState());
  await settle();

  expect(reports).toEqual([true]);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['none', false],
  ['cellular', false],
  ['ethernet', true],
  ['vpn', true],
])('reports %s as onWifi: %s', async (type, onWifi) => {
  await watchFromWifi();
  change(networkState(type));
  change(wifiState());

  expect(reports).toEqual([true, onWifi, true]);
});

test('does not take "not known yet" for "Wi-Fi is off"', async () => {
  await watchFromWifi();
  change(networkState('unknown'));

  expect(reports).toEqual([true]);
});

test('reports a move to another Wi-Fi network', async () => {
  await watchFromWifi();
  change(wifiState('10.0.0.7'));

  expect(reports).toEqual([true, true]);
});

test('notices that Wi-Fi went off in the background', async () => {
  await watchFromWifi();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(
    networkState('cellular', { cellularGeneration: '5g', carrier: '--' }),
  );
  await moveApp('background', 'active');

  expect(reports).toEqual([true, false]);
});
