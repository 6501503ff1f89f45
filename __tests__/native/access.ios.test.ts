import { NativeModules } from 'react-native';
import { discovery } from '@/src/service/native/discovery.service';
import { moveApp, settle } from './support/phone';
import { withdrawAccess } from './support/zeroconf';

const check = NativeModules.RNZeroconf.checkLocalNetworkAccess;

beforeEach(withdrawAccess);

test('reports an earlier refusal', async () => {
  check.mockResolvedValue('denied');

  await expect(discovery.requestAccess()).resolves.toBe(false);
  expect(check).toHaveBeenCalledWith('_capcompanion._tcp', expect.any(Number));
});

test.each([
  ['granted', true],
  ['denied', false],
])('waits for a slow reader of the prompt: %s', async (answer, allowed) => {
  const answered = jest.fn();
  check.mockResolvedValue('denied');
  await moveApp('inactive');
  discovery.requestAccess().then(answered);
  await settle();
  expect(answered).not.toHaveBeenCalled();

  check.mockResolvedValue(answer);
  await moveApp('active');
  expect(answered).toHaveBeenCalledWith(allowed);
});
