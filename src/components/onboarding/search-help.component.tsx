import { View } from 'react-native';
import { Step } from '@/src/components/onboarding/step.component';
import { Icon } from '@/src/components/ui/icon';

const CAUSES = [
  {
    icon: 'wifi',
    title: 'Same Wi-Fi',
    detail: 'Put this phone and the computer on one router.',
  },
  {
    icon: 'shield-outline',
    title: 'Firewall',
    detail: 'Let the desktop app accept private connections.',
  },
  {
    icon: 'vpn',
    title: 'VPN',
    detail: 'Pause it on both, or let it allow local traffic.',
  },
  {
    icon: 'account-off-outline',
    title: 'Guest network',
    detail: 'It hides devices from each other. Use the main one.',
  },
] as const;

export function SearchHelp() {
  return (
    <View className="gap-4 p-[18px]">
      {CAUSES.map(({ icon, ...cause }) => (
        <Step key={icon} {...cause}>
          <Icon name={icon} size={18} tone="accentInk" />
        </Step>
      ))}
    </View>
  );
}
