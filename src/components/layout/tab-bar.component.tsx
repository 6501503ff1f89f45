import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';

const cellStyle = tva({
  base: 'flex-1 items-center justify-center rounded-2xl py-1 deck:flex-row deck:gap-2 tablet:min-h-[50px]',
  variants: { isActive: { true: 'bg-accent' } },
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
    <View
      role="navigation"
      className="border-t border-line bg-surface"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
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
              <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
