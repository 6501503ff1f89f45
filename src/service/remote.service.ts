import type { Unsubscribe } from '@/protocol/transport.type';
import { installServices } from '@/src/service/platform.service';
import { watchPresence } from '@/src/service/presence.service';
import { routeLink } from '@/src/service/router.service';
import { followAppearance } from '@/src/store/useAppearance';
import { useComputers } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { useSettings } from '@/src/store/useSettings';
import type { Services } from '@/src/types/platform.type';

/** Starts everything beneath the screens, and picks up where the player left off. */
export function startRemote(services: Services): Unsubscribe {
  installServices(services);
  const subscriptions = [...routeLink(), ...followAppearance()];
  let stopped = false;

  async function launch() {
    await Promise.all([
      useSettings.persist.rehydrate(),
      useComputers.persist.rehydrate(),
    ]);
    if (stopped) {
      return;
    }
    subscriptions.push(...watchPresence());
    const { demoMode, lastComputerId } = useSettings.getState();
    if (demoMode) {
      useDemo.getState().enter();
    } else {
      void useConnection.getState().connect(lastComputerId);
    }
    useConnection.setState({ ready: true });
  }

  void launch();
  return () => {
    stopped = true;
    useConnection.getState().chooseAnother();
    useConnection.setState({ ready: false });
    useDemo.getState().computer?.stop();
    useDemo.setState(useDemo.getInitialState());
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
