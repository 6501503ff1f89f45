import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { NewAddressDialog } from '@/src/components/computers/new-address-dialog.component';
import { DeckDimmer } from '@/src/components/home/deck-dimmer.component';
import { OnboardingNavigator } from '@/src/navigations/OnboardingNavigator';
import { RemoteNavigator } from '@/src/navigations/RemoteNavigator';
import { OverlayProvider } from '@/src/providers/overlay.provider';
import { useConnection } from '@/src/store/useConnection';

// One atmosphere lies behind all screens.
const SEE_THROUGH = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function RootNavigator() {
  const place = useConnection(state => state.place);
  return (
    <NavigationContainer theme={SEE_THROUGH} documentTitle={{ enabled: false }}>
      <DeckDimmer>
        <OverlayProvider>
          {place === 'tabs' ? <RemoteNavigator /> : <OnboardingNavigator />}
          <NewAddressDialog />
        </OverlayProvider>
      </DeckDimmer>
    </NavigationContainer>
  );
}
