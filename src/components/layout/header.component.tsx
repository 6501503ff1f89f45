import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/ui/button';
import { Fill } from '@/src/components/ui/fill';
import { Text } from '@/src/components/ui/text';

export interface HeaderProps {
  title: string;
  /** Puts a back button on the left. */
  onBack?(): void;
  /** Each side holds one 44 square in the `onAccent` tone. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, onBack, left, right }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Fill
      role="banner"
      color="accent"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="min-h-14 flex-row items-center gap-1 px-1.5 short:min-h-11">
        <View className="w-11 items-center">
          {onBack ? (
            <IconButton
              label="Back"
              icon="arrow-left"
              tone="onAccent"
              onPress={onBack}
            />
          ) : (
            left
          )}
        </View>
        <Text
          role="heading"
          variant="header"
          tone="onAccent"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="w-11 items-center">{right}</View>
      </View>
    </Fill>
  );
}
