// First: the encrypted link needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from '@/App';
import { name as appName } from '@/app.json';
import { startDemoComputer } from '@/dev/demo/demo-computer';
import { device } from '@/src/service/native/device.service';
import { discovery } from '@/src/service/native/discovery.service';
import { haptics } from '@/src/service/native/haptics.service';
import { keepAwake } from '@/src/service/native/keep-awake.service';
import { network } from '@/src/service/native/network.service';
import { secrets } from '@/src/service/native/secrets.service';
import { createSocketTransport } from '@/src/service/socket.service';

/** @type {import('@/src/types/platform.type').Services} */
const services = {
  createTransport: createSocketTransport,
  discovery,
  secrets,
  storage: createAsyncStorage('clipperch'),
  network,
  haptics,
  keepAwake,
  device,
  startDemoComputer,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
