import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Pressable, type PressableProps } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text, type Tone } from '@/src/components/ui/text';

const LABEL_TONES = {
  solid: { primary: 'onAccent', danger: 'onDark' },
  outline: { primary: 'ink', danger: 'danger' },
  link: { primary: 'accentInk', danger: 'danger' },
} as const;

const buttonStyle = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-3xl py-1.5',
  variants: {
    action: { primary: '', danger: '' },
    variant: {
      solid: 'border border-accent-edge bg-accent',
      outline: 'border border-outline',
      link: '',
    },
    size: { md: 'min-h-[50px] px-4', sm: 'px-3' },
  },
  compoundVariants: [
    {
      action: 'danger',
      variant: 'solid',
      class: 'border-danger-fill bg-danger-fill',
    },
    { action: 'danger', variant: 'outline', class: 'border-danger' },
  ],
});

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  action?: 'primary' | 'danger';
  variant?: keyof typeof LABEL_TONES;
  size?: 'md' | 'sm';
}

export function Button({
  label,
  icon,
  action = 'primary',
  variant = 'solid',
  size = 'md',
  className,
  ...props
}: ButtonProps) {
  const tone = LABEL_TONES[variant][action];
  return (
    <Pressable
      {...props}
      className={buttonStyle({ action, variant, size, class: className })}
    >
      {props.isPending ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={size === 'md' ? 'row' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const iconButtonStyle = tva({
  base: 'items-center justify-center rounded-full',
});

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  /** What a screen reader calls it. */
  label: string;
  icon: IconName;
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  tone = 'ink',
  iconSize,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      {...props}
      className={iconButtonStyle({ class: className })}
    >
      {props.isPending ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={icon} tone={tone} size={iconSize} />
      )}
    </Pressable>
  );
}
