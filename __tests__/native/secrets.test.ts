import { NativeModules } from 'react-native';
import { secrets } from '@/src/service/native/secrets.service';
import { nativeError, onIos } from './support/phone';

test('keeps a secret until it is removed', async () => {
  await expect(secrets.set('desk', 'token')).resolves.toBeUndefined();
  await expect(secrets.get('desk')).resolves.toBe('token');

  await secrets.remove('desk');
  await expect(secrets.get('desk')).resolves.toBeNull();
});

test('removes a missing secret without complaint', async () => {
  await expect(secrets.remove('never-stored')).resolves.toBeUndefined();
});

test('clears what an earlier installation left', async () => {
  await secrets.set('orphan', 'token');
  await secrets.clear();
  await expect(secrets.get('orphan')).resolves.toBeNull();
});

test.each([
  ['get', 'getItem'],
  ['set', 'setItem'],
  ['remove', 'removeItem'],
])(
  '%s does not mistake a locked store for an empty one',
  async (method, native) => {
    const locked = nativeError(onIos ? '-25308' : 'EUNSPECIFIED', 'Locked');
    NativeModules.RNEncryptedStorage[native].mockRejectedValueOnce(locked);

    await expect(secrets[method]('desk', 'token')).rejects.toBe(locked);
  },
);
