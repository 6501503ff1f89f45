import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { Ring, type RingProps } from '@/src/components/home/ring.component';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Text } from '@/src/components/ui/text';

const gaugeStyle = tva({
  base: 'min-w-[7rem] basis-0 items-center gap-2 tablet:grow',
  variants: { stacked: { true: '', false: 'flex-row tablet:gap-4' } },
});

const captionStyle = tva({
  variants: { stacked: { true: 'items-center', false: 'flex-1' } },
});

const figuresStyle = tva({
  base: 'flex-row flex-wrap items-baseline gap-x-1',
  variants: { stacked: { true: 'justify-center' } },
});

interface Props extends RingProps {
  label: string;
  amount: number;
  /** Zero when the computer gives none. */
  limit: number;
  unit: string;
  className?: string;
}

export function Gauge({
  label,
  amount,
  limit,
  unit,
  className,
  ...ring
}: Props) {
  const { ring: size, room, textRoom } = useDeckSizes();
  const stacked = room === 'wideTablet';
  const scale = limit > 0 ? `/ ${limit} ${unit}` : unit;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={ring.percent}
      aria-valuetext={`${amount} ${scale}, ${ring.percent}%`}
      className={gaugeStyle({ stacked, class: className })}
      style={textRoom(112)}
    >
      <View className="items-center justify-center">
        <Ring size={size} {...ring} />
        <Text
          allowFontScaling={false}
          className="absolute font-bold"
          style={{ fontSize: size * 0.23, lineHeight: size * 0.3 }}
        >
          {`${ring.percent}%`}
        </Text>
      </View>
      <View className={captionStyle({ stacked })}>
        <Text variant="meta" className="font-semibold tablet:text-base">
          {label}
        </Text>
        <View className={figuresStyle({ stacked })}>
          <Text variant="section" className="leading-6 tablet:text-3xl">
            {amount}
          </Text>
          <Text variant="meta" className="tablet:text-base">
            {scale}
          </Text>
        </View>
      </View>
    </View>
  );
}
