import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '@/App';
import { createBrowserServices } from '@/dev/browser/services';

// On by default on a phone: a tab that is out of view is hidden.
enableScreens();

const { services, standIns } = createBrowserServices(
  new URLSearchParams(window.location.search),
);
Object.assign(window, { standIns });

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
