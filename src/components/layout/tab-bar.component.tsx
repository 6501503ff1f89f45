import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from '@/src/components/ui/fill';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';

const cellStyle = tva({
  base: 'flex-1 items-center justify-center rounded-2xl border py-[3px] deck:flex-row deck:gap-2 tablet:min-h-[50px]',
  variants: {
    isActive: {
      true: 'border-accent-edge bg-accent',
      false: 'border-transparent',
    },
  },
});

interface Tab {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();
  return (
    <Fill
      role="navigation"
      color="surface"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="absolute inset-x-0 top-0 h-px bg-line" />
      <View
        role="tablist"
        className="w-full max-w-[720px] flex-row gap-1 self-center px-2 py-1 short:py-0.5"
      >
        {tabs.map(({ label, icon, isActive, onPress }) => {
          const tone = isActive ? 'onAccent' : 'muted';
          return (
            <Pressable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={onPress}
              className={cellStyle({ isActive })}
            >
              <Icon name={icon} size={22} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Fill>
  );
}
