/**
 * The whole app as a phone starts it: index.js, native components and native styles.
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */
import './support/screens';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  AppRegistry,
  NativeModules,
  processColor,
  StyleSheet,
} from 'react-native';
import { startComputer } from './support/computer';
import { moveApp, onIos, storage, vault } from './support/phone';
import { appName } from './support/project';
import { emitScanEvent } from './support/zeroconf';

const { RNZeroconf, RNHapticFeedback, ReactNativeKCKeepAwake } = NativeModules;

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('@/index');
const [registeredName, getApp] = register.mock.lastCall;
const PhoneApp = getApp();

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

const descendants = node => [
  node,
  ...(node.children ?? []).flatMap(descendants),
];

// Android drops a bundled family once it is given a weight.
const isDrawable = ({ fontFamily, fontWeight = 'normal', color } = {}) =>
  /^(Inter-(Regular|SemiBold|Bold)|MaterialDesignIcons)$/.test(fontFamily) &&
  fontWeight === 'normal' &&
  typeof processColor(color) === 'number';

/** Words outside a `Text` are harmless in a browser and an error on a phone. */
function expectAllTextDrawable() {
  const misfits = [screen.toJSON()]
    .flat()
    .flatMap(descendants)
    .filter(node => node.children?.some(child => typeof child === 'string'))
    .filter(
      ({ type, props }) =>
        type !== 'Text' || !isDrawable(StyleSheet.flatten(props.style)),
    );
  expect(misfits).toEqual([]);
}

beforeEach(() => {
  storage.clear();
  render(<PhoneApp />);
});

test('registers under the name that both native projects start', () => {
  expect(registeredName).toBe(appName);
});

describe('with a computer', () => {
  const identity = { id: 'desk-1', name: 'Desk PC' };
  const computer = startComputer(identity);
  afterAll(computer.stop);

  test('pairs, saves a clip, and comes back from the background', async () => {
    await waitFor(() => expect(RNZeroconf.scan).toHaveBeenCalled());
    emitScanEvent('Resolved', {
      name: identity.name,
      port: 47800,
      addresses: ['192.168.1.20'],
      txt: { ...identity, ver: '2.2.0', sec: '1' },
    });
    await press(/Desk PC/);
    await waitFor(() => expect(computer.gate.prompt()).not.toBeNull());
    const prompt = computer.gate.prompt();
    expect(prompt.deviceName).toBe(onIos ? 'iPhone' : 'Google Pixel 8');
    expect(
      NativeModules.RNGetRandomValues.getRandomBase64,
    ).toHaveBeenCalledWith(32);
    expectAllTextDrawable();
    computer.gate.answer(prompt.id, true);

    await press('Quick Replay');
    await screen.findByText(/^Clip saved/);
    expect(RNHapticFeedback.trigger.mock.calls).toEqual([
      ['notificationSuccess', expect.anything()],
    ]);

    const [token] = [...vault.values()].join().match(/[0-9a-f]{64}/);
    expect([...storage.values()].join()).toContain('Desk PC');
    expect([...storage.values()].join()).not.toContain(token);

    await press('Deck mode', 'switch');
    await moveApp('background');
    expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
    expect(computer.gate.connectedPhoneIds()).toHaveLength(0);

    await moveApp('active');
    await waitFor(() =>
      expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(2),
    );
    expect(computer.gate.connectedPhoneIds()).toHaveLength(1);
  });
});

test('shows every tab and a sheet in the demo', async () => {
  await press('Try without a computer');
  await press('Quick Replay');
  await press('Appearance');
  await screen.findByRole('switch', { name: 'Match my computer' });
  expectAllTextDrawable();
  await press('Close');

  await press('Audio', 'tab');
  await screen.findByRole('slider', { name: 'Game volume' });
  await press('Settings', 'tab');
  await screen.findByRole('switch', { name: 'Haptics' });
  await press('Clips', 'tab');
  await press(/^Replay/);
  await press('Trim');
  await screen.findByRole('button', { name: 'Save trimmed copy' });
  expectAllTextDrawable();
  await waitFor(() =>
    expect(screen.queryAllByText(/^Clip saved/).length).toBe(0),
  );
});
