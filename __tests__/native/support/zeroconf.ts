import { NativeModules } from 'react-native';
import { discovery } from '@/src/service/native/discovery.service';
import { emit, onIos } from './phone';

export const denial = onIos
  ? { domain: 'DNSSD', code: -65570, message: 'Local Network access denied' }
  : { domain: 'NsdManager', code: 7, message: 'permission denied' };

/** Sends an event of the newest scan. */
export function emitScanEvent(event, payload) {
  const [scanId] = NativeModules.RNZeroconf.scan.mock.lastCall;
  emit(`RNZeroconf${event}`, { ...payload, scanId });
}

/** As when the player switches access off in the system settings. */
export function withdrawAccess() {
  const stop = discovery.scan(() => {});
  emitScanEvent('Error', denial);
  stop();
}
