import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable, type PressableProps } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { TINTS, type Tint } from '@/src/components/ui/tint';
import { useAnnouncement } from '@/src/libs/useAnnouncement';

const stripStyle = tva({
  base: 'flex-row flex-wrap items-center justify-end gap-x-3 px-3',
  variants: { tone: TINTS },
});

interface Props
  extends PropsWithChildren, Pick<ViewProps, 'className' | 'style'> {
  text: string;
  icon?: IconName;
  tone?: Tint;
}

/** Children are `NoticeAction`s. They move under the text when the line is full. */
export function NoticeStrip({
  text,
  icon,
  tone = 'warning',
  className,
  style,
  children,
}: Props) {
  useAnnouncement(text);
  return (
    <View className={stripStyle({ tone, class: className })} style={style}>
      <View
        role="status"
        className="shrink grow flex-row items-center gap-2 py-2"
      >
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface ActionProps extends Omit<PressableProps, 'children' | 'className'> {
  label: string;
}

export function NoticeAction({ label, ...props }: ActionProps) {
  return (
    <Pressable {...props} className="max-w-full flex-row items-center gap-2">
      {props.isPending && <Spinner tone="ink" />}
      <Text variant="label" className="shrink underline">
        {label}
      </Text>
    </Pressable>
  );
}
