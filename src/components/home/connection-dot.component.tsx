import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { useIsLive } from '@/src/store/useConnection';

const dotStyle = tva({
  base: 'items-center justify-center rounded-full bg-surface',
  variants: { isLive: { true: 'h-4 w-4', false: 'h-6 w-6' } },
});

/** A dot while connected, a broken link otherwise. Its rim sets it off from any accent. */
export function ConnectionDot() {
  const isLive = useIsLive();
  return (
    <View
      accessible
      role="img"
      aria-label={isLive ? 'Connected' : 'No connection'}
      className={dotStyle({ isLive })}
    >
      {isLive ? (
        <View className="h-2.5 w-2.5 rounded-full bg-success" />
      ) : (
        <Icon name="link-variant-off" size={16} tone="warning" />
      )}
    </View>
  );
}
