import { NativeModules } from 'react-native';
import { discovery } from '@/src/service/native/discovery.service';
import { withdrawAccess } from './support/zeroconf';

const requestPermission = jest.fn();
NativeModules.PermissionsAndroid = { requestPermission };

beforeEach(withdrawAccess);

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])(
  'asks where Android guards the local network: %s',
  async (answer, allowed) => {
    NativeModules.RNZeroconf.checkLocalNetworkAccess.mockResolvedValue(
      'denied',
    );
    requestPermission.mockResolvedValue(answer);

    await expect(discovery.requestAccess()).resolves.toBe(allowed);
    expect(requestPermission.mock.calls).toEqual([
      ['android.permission.ACCESS_LOCAL_NETWORK'],
    ]);
  },
);
