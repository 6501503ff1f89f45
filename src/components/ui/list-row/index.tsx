import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable, type PressableProps } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { TINTS, type Tint } from '@/src/components/ui/tint';

const pictureStyle = tva({
  base: 'h-12 w-12 items-center justify-center rounded-2xl',
  variants: { tone: TINTS },
});

interface RowPictureProps {
  icon: IconName;
  tone?: Tint;
  className?: string;
}

export function RowPicture({
  icon,
  tone = 'accentInk',
  className,
}: RowPictureProps) {
  return (
    <View className={pictureStyle({ tone, class: className })}>
      <Icon name={icon} size={24} tone={tone} />
    </View>
  );
}

export function Divider() {
  return <View className="mx-[18px] h-px bg-ink/10" />;
}

const rowStyle = tva({
  base: 'flex-row items-center gap-3.5 px-[18px] py-3.5',
});

export interface ListRowProps extends Omit<PressableProps, 'style'> {
  title: string;
  subtitle?: string;
  /** Cuts a long title off after this many lines. */
  titleLines?: number;
  icon?: IconName;
  /** Stands in place of the icon's tile. */
  picture?: ReactNode;
  /** A chevron by default, where the row can be pressed. Never a control in that case. */
  trailing?: ReactNode;
}

/** Children stand under the subtitle. */
export function ListRow({
  title,
  subtitle,
  titleLines,
  icon,
  picture = icon && <RowPicture icon={icon} />,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={24} tone="muted" />,
  children,
  className,
  ...props
}: ListRowProps) {
  const classes = rowStyle({ class: className });
  const content = (
    <>
      {picture}
      <View className="flex-1">
        <Text variant="row" numberOfLines={titleLines}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
      {props.isPending && <Spinner />}
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable {...props} onPress={onPress} className={classes}>
      {content}
    </Pressable>
  ) : (
    <View {...props} className={classes}>
      {content}
    </View>
  );
}
