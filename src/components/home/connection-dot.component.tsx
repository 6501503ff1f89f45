import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { useIsLive } from '@/src/store/useConnection';

const dotStyle = tva({
  base: 'h-6 w-6 items-center justify-center rounded-full',
  variants: { isLive: { true: 'bg-on-accent/20', false: 'bg-warning-soft' } },
});

/** A lit dot while connected, a broken link otherwise. */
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
        <View className="h-3 w-3 rounded-full bg-on-accent" />
      ) : (
        <Icon name="link-variant-off" size={16} tone="warning" />
      )}
    </View>
  );
}
