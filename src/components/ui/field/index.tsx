import { createInput } from '@gluestack-ui/core/input/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useId } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/libs/useAnnouncement';
import { usePalette } from '@/src/providers/theme.provider';

const Input = createInput({
  Root: View,
  Icon,
  Slot: Pressable,
  Input: TextInput,
});

const fieldStyle = tva({ base: 'gap-1.5' });

const frameStyle = tva({
  base: 'min-h-[50px] flex-row items-center rounded-3xl border bg-surface data-[focus=true]:border-2 data-[disabled=true]:opacity-40',
  variants: {
    isInvalid: {
      true: 'border-danger',
      false: 'border-outline data-[focus=true]:border-accent-ink',
    },
  },
});

interface Props extends TextInputProps {
  label: string;
  /** Stands under the field, in place of the hint. */
  error?: string | null;
  hint?: string;
  /** Such as "min", at the field's right end. */
  unit?: string;
  isDisabled?: boolean;
}

export function Field({
  label,
  error,
  hint,
  unit,
  isDisabled,
  className,
  ...props
}: Props) {
  const palette = usePalette();
  const noteId = useId();
  const note = error || hint;
  const isInvalid = Boolean(error);
  useAnnouncement(error);

  return (
    <View className={fieldStyle({ class: className })}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Input
        isInvalid={isInvalid}
        isDisabled={isDisabled}
        className={frameStyle({ isInvalid })}
      >
        <Input.Input
          aria-label={label}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accentInk}
          enterKeyHint="done"
          disableFullscreenUI
          {...props}
          className="min-w-0 flex-1 self-stretch px-4 py-2 font-normal text-[1rem] text-ink web:outline-none"
        />
        {!!unit && (
          <Text variant="secondary" className="pr-4">
            {unit}
          </Text>
        )}
      </Input>
      {!!note && (
        <Text
          id={noteId}
          role={isInvalid ? 'alert' : undefined}
          variant="secondary"
          tone={isInvalid ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}
