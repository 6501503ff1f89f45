import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';

const emptyStateStyle = tva({
  base: 'grow items-center justify-center gap-2 p-6',
});

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  className?: string;
}

/** Children are the way on, such as a button. */
export function EmptyState({ icon, title, hint, className, children }: Props) {
  return (
    <View className={emptyStateStyle({ class: className })}>
      <Icon name={icon} size={64} tone="accentInk" />
      <Text variant="header" className="text-center font-semibold">
        {title}
      </Text>
      {!!hint && (
        <Text variant="secondary" className="w-full max-w-[360px] text-center">
          {hint}
        </Text>
      )}
      {!!children && <View className="mt-2 max-w-full gap-2">{children}</View>}
    </View>
  );
}
