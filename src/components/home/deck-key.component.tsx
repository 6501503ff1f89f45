import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Glass } from '@/src/components/ui/glass';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable, type PressableProps } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';

const TONES = {
  on: { icon: 'accentInk', label: 'ink', value: 'accentInk' },
  off: { icon: 'muted', label: 'ink', value: 'muted' },
  picker: { icon: 'accentInk', label: 'ink', value: 'muted' },
  silenced: { icon: 'danger', label: 'ink', value: 'danger' },
  armed: { icon: 'danger', label: 'ink', value: 'muted' },
  recording: { icon: 'onDark', label: 'onDark', value: 'onDark' },
} as const;

const faceStyle = tva({
  base: 'grow items-center justify-center px-0.5 py-2.5 tablet:py-1.5 short:py-0.5',
  variants: {
    inline: { true: 'flex-row gap-3 px-4' },
    look: {
      on: '',
      off: '',
      picker: '',
      armed: '',
      silenced: 'bg-danger-soft',
      recording: 'bg-danger-fill',
    },
  },
});

const captionStyle = tva({
  base: 'max-w-full',
  variants: { inline: { true: 'flex-1 items-start', false: 'items-center' } },
});

const labelStyle = tva({
  base: 'max-w-full text-center tablet:text-xl',
  variants: { narrow: { true: 'text-xs' } },
});

interface Props extends Omit<PressableProps, 'children' | 'className'> {
  label: string;
  /** How things stand, such as "On" or the name of a display. */
  value: string;
  icon: IconName;
  look: keyof typeof TONES;
}

/** One key of Home's grid: three to a row, fewer when text is large. */
export function DeckKey({ label, value, icon, look, ...props }: Props) {
  const { keyIcon, room, short, narrow, textRoom } = useDeckSizes();
  const inline = room === 'uprightTablet';
  const isLow = short || room === 'lowTablet';
  const tones = TONES[look];
  const reading = (
    <Text
      variant="meta"
      tone={tones.value}
      numberOfLines={1}
      className="max-w-full shrink tablet:text-base"
    >
      {value}
    </Text>
  );

  return (
    <Pressable
      aria-label={label}
      accessibilityHint={props.role === 'switch' ? undefined : value}
      {...props}
      className="min-w-[5rem] grow basis-[30%] rounded-3xl tablet:min-w-[8rem] web:outline-offset-0"
      style={textRoom(88)}
    >
      <Glass className="grow">
        <View className={faceStyle({ look, inline })}>
          <View
            className="max-w-full flex-row items-center gap-1 px-1"
            style={{ minHeight: keyIcon + 2 }}
          >
            {props.isPending ? (
              <Spinner tone={tones.icon} />
            ) : (
              <Icon name={icon} size={keyIcon} tone={tones.icon} />
            )}
            {isLow && reading}
          </View>
          <View className={captionStyle({ inline })}>
            <Text
              variant="label"
              tone={tones.label}
              className={labelStyle({ narrow })}
            >
              {label}
            </Text>
            {!isLow && reading}
          </View>
        </View>
      </Glass>
    </Pressable>
  );
}
