import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { ListRow, type ListRowProps } from '@/src/components/ui/list-row';
import type { PressableProps } from '@/src/components/ui/pressable';

export function ChoiceGroup({
  label,
  ...props
}: ViewProps & { label: string }) {
  return <View role="radiogroup" aria-label={label} {...props} />;
}

const choiceRowStyle = tva({
  base: 'rounded-3xl',
  variants: { isSelected: { true: 'bg-accent-soft', false: 'bg-well' } },
});

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({
  isSelected,
  icon,
  className,
  ...row
}: ChoiceRowProps) {
  const tone = isSelected ? 'accentInk' : 'muted';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      picture={icon && <Icon name={icon} size={24} tone={tone} />}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={tone}
        />
      }
      {...row}
      className={choiceRowStyle({ isSelected, class: className })}
    />
  );
}

interface ChoiceChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

export function ChoiceChip({ isSelected, ...props }: ChoiceChipProps) {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'solid' : 'outline'}
      icon={isSelected ? 'check' : undefined}
      {...props}
    />
  );
}
