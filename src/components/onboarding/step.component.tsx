import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '@/src/components/ui/text';

/** One line of guidance. The child is its badge: a number or an icon. */
export function Step({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail: string }>) {
  return (
    <View className="flex-row items-start gap-3.5">
      <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-accent-soft">
        {children}
      </View>
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </View>
  );
}
