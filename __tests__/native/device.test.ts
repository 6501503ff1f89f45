import { NativeModules, Platform } from 'react-native';
import { haptics } from '@/src/service/native/haptics.service';
import { keepAwake } from '@/src/service/native/keep-awake.service';
import { device } from '@/src/service/native/device.service';
import { moveApp, onIos } from './support/phone';

test.each(
  Platform.select({
    ios: [
      ['iPhone', { interfaceIdiom: 'phone' }],
      ['iPad', { interfaceIdiom: 'pad' }],
    ],
    android: [
      ['Samsung SM-S911B', { Manufacturer: 'samsung', Model: 'SM-S911B' }],
      ['ONEPLUS A6003', { Manufacturer: 'OnePlus', Model: 'ONEPLUS A6003' }],
    ],
  }),
)('calls itself %s', (name, constants) => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.PlatformConstants = {
      getConstants: () => constants,
    };
    expect(require('@/src/service/native/device.service').device.name).toBe(
      name,
    );
  });
});

test("opens the app's page in the system settings", () => {
  device.openSettings();

  const linking = NativeModules[onIos ? 'LinkingManager' : 'IntentAndroid'];
  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

test('reports one trip to the background as two moves', async () => {
  const moves = [];
  const stop = device.watchForeground(move => moves.push(move));
  await (onIos
    ? moveApp('inactive', 'active', 'inactive', 'background', 'active')
    : moveApp('active', 'background', 'active'));
  stop();

  expect(moves).toEqual([false, true]);
});

test('success and failure feel different, in silent mode too', () => {
  haptics.success();
  haptics.failure();

  // Both platforms crash on an option that is left out.
  const options = {
    ignoreAndroidSystemSettings: true,
    enableVibrateFallback: false,
  };
  expect(NativeModules.RNHapticFeedback.trigger.mock.calls).toEqual([
    ['notificationSuccess', options],
    ['notificationError', options],
  ]);
});

test('keeps the screen awake until released', () => {
  const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake;

  keepAwake.activate();
  expect(activate).toHaveBeenCalledTimes(1);
  expect(deactivate).not.toHaveBeenCalled();

  keepAwake.release();
  expect(deactivate).toHaveBeenCalledTimes(1);
});
