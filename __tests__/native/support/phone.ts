// Stands in for the Java and Objective-C half of each module. The libraries' own
// JavaScript runs on top, and every answer has the shape that their source sends.
import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

export const onIos = Platform.OS === 'ios';

export const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

export const settle = () => new Promise(setImmediate);

export async function moveApp(...states) {
  states.forEach(state => emit('appStateDidChange', { app_state: state }));
  await settle();
}

export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code });

export function networkState(type, details = {}) {
  const isConnected = type !== 'none' && type !== 'unknown';
  const state = {
    type,
    isConnected,
    details: isConnected
      ? { ...details, isConnectionExpensive: type === 'cellular' }
      : {},
  };
  return onIos
    ? state
    : {
        ...state,
        isInternetReachable: isConnected,
        isWifiEnabled: type === 'wifi',
      };
}

export const wifiState = (ipAddress = '192.168.1.50') =>
  networkState('wifi', { ipAddress, subnet: '255.255.255.0' });

export const vault = new Map();
export const storage = new Map();

const eventSource = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const constants = {
  ...NativeModules.PlatformConstants.getConstants(),
  ...(onIos
    ? { interfaceIdiom: 'phone', osVersion: '18.6' }
    : { Manufacturer: 'Google', Model: 'Pixel 8', Version: 35 }),
};
NativeModules.PlatformConstants.getConstants = () => constants;

Object.assign(NativeModules, {
  AppState: {
    ...eventSource(),
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: answer => answer({ app_state: 'active' }),
  },
  [onIos ? 'LinkingManager' : 'IntentAndroid']: {
    ...eventSource(),
    getInitialURL: async () => null,
    openSettings: jest.fn(async () => (onIos ? undefined : true)),
  },
  RNZeroconf: {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: jest.fn(async () => 'granted'),
  },
  RNCNetInfo: {
    ...eventSource(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => wifiState()),
  },
  RNEncryptedStorage: {
    getItem: jest.fn(async key => vault.get(key) ?? (onIos ? undefined : null)),
    setItem: jest.fn(async (key, value) => vault.set(key, value).get(key)),
    removeItem: jest.fn(async key => {
      if (!vault.delete(key) && onIos) {
        throw nativeError('-25300', 'RNEncryptedStorageError');
      }
      return key;
    }),
    clear: jest.fn(async () => vault.clear()),
  },
  RNAsyncStorage: {
    getValues: async (_, keys) =>
      keys.map(key => ({ key, value: storage.get(key) ?? null })),
    setValues: async (_, entries) => {
      entries.forEach(({ key, value }) => storage.set(key, value));
      return entries;
    },
    removeValues: async (_, keys) => keys.forEach(key => storage.delete(key)),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNGetRandomValues: {
    getRandomBase64: jest.fn(size => randomBytes(size).toString('base64')),
  },
});

global.WebSocket = jest.requireActual(
  'react-native/Libraries/WebSocket/WebSocket',
).default;
