import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ListRow, type ListRowProps } from '@/src/components/ui/list-row';

const THUMB_TRAVEL = 20;

const trackStyle = tva({
  base: 'h-8 w-[52px] items-start rounded-full border-2',
  variants: {
    isOn: {
      true: 'border-accent-edge bg-accent',
      false: 'border-outline bg-well',
    },
  },
});

const thumbStyle = tva({
  base: 'rounded-full',
  variants: {
    isOn: {
      true: 'm-0.5 h-6 w-6 bg-on-accent',
      false: 'm-1.5 h-4 w-4 bg-outline',
    },
  },
});

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <View className={trackStyle({ isOn })}>
      <Animated.View style={slide}>
        <View className={thumbStyle({ isOn })} />
      </Animated.View>
    </View>
  );
}

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
      {...row}
    />
  );
}
