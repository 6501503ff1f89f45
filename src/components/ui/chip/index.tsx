import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { TINTS, type Tint } from '@/src/components/ui/tint';

const chipStyle = tva({
  base: 'max-w-full shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
  variants: { tone: TINTS },
});

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tint;
  className?: string;
}

/** A small fact, not a control. */
export function Chip({ label, icon, tone = 'accentInk', className }: Props) {
  return (
    <View className={chipStyle({ tone, class: className })}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="meta"
        tone={tone}
        numberOfLines={1}
        className="shrink font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
