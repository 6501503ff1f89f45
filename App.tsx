import './global.css';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Crash } from '@/src/components/layout/crash.component';
import { RootNavigator } from '@/src/navigations/RootNavigator';
import { AppearanceProvider } from '@/src/providers/appearance.provider';
import { RemoteProvider } from '@/src/providers/remote.provider';
import { ToastProvider } from '@/src/providers/toast.provider';
import type { Services } from '@/src/types/platform.type';

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RemoteProvider services={services}>
          <ErrorBoundary FallbackComponent={Crash}>
            <AppearanceProvider>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </AppearanceProvider>
          </ErrorBoundary>
        </RemoteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
