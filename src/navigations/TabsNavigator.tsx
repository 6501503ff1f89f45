import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { TabBar } from '@/src/components/layout/tab-bar.component';
import type { IconName } from '@/src/components/ui/icon';
import { AudioPage } from '@/src/pages/audio.page';
import { ClipsPage } from '@/src/pages/clips/clips.page';
import { HomePage } from '@/src/pages/home.page';
import { SettingsPage } from '@/src/pages/settings/settings.page';

export type TabsParamList = {
  Home: undefined;
  Audio: undefined;
  Clips: undefined;
  Settings: undefined;
};

const ICONS: Record<keyof TabsParamList, IconName> = {
  Home: 'home-variant',
  Audio: 'tune-vertical',
  Clips: 'movie-open-play',
  Settings: 'cog',
};

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = state.routes.map(({ name }, index) => ({
    label: name,
    icon: ICONS[name as keyof TabsParamList],
    isActive: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

const Tabs = createBottomTabNavigator<TabsParamList>();

export function TabsNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomePage} />
      <Tabs.Screen name="Audio" component={AudioPage} />
      <Tabs.Screen name="Clips" component={ClipsPage} />
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  );
}
