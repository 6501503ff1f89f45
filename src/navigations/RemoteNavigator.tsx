import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_OPTIONS } from '@/src/navigations/stack-options';
import {
  TabsNavigator,
  type TabsParamList,
} from '@/src/navigations/TabsNavigator';
import { ClipDetailPage } from '@/src/pages/clips/clip-detail.page';
import { AboutPage } from '@/src/pages/settings/about.page';

/** @public Every navigator exports its routes. */
export type RemoteParamList = {
  Tabs: NavigatorScreenParams<TabsParamList> | undefined;
  ClipDetail: { clipId: string };
  About: undefined;
};

// Types `useNavigation()` everywhere, so that no page imports its navigator.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RemoteParamList {}
  }
}

const Stack = createNativeStackNavigator<RemoteParamList>();

export function RemoteNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabsNavigator} />
      <Stack.Screen name="ClipDetail" component={ClipDetailPage} />
      <Stack.Screen name="About" component={AboutPage} />
    </Stack.Navigator>
  );
}
