import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_OPTIONS } from '@/src/navigations/stack-options';
import { DiscoveryPage } from '@/src/pages/onboarding/discovery.page';
import { PairingPage } from '@/src/pages/onboarding/pairing.page';
import { usePairing } from '@/src/store/usePairing';

/** @public Every navigator exports its routes. */
export type OnboardingParamList = {
  Discovery: undefined;
  Pairing: undefined;
};

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator() {
  const isPairing = usePairing(state => state.attempt !== null);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isPairing ? (
        <Stack.Screen name="Pairing" component={PairingPage} />
      ) : (
        <Stack.Screen name="Discovery" component={DiscoveryPage} />
      )}
    </Stack.Navigator>
  );
}
