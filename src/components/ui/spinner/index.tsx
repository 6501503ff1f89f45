import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/src/components/ui/text';
import { usePalette } from '@/src/providers/theme.provider';

interface Props {
  size?: 'small' | 'large';
  tone?: Tone;
}

/** Decoration only: text beside it, or `aria-busy`, says what is going on. */
export function Spinner({ size = 'small', tone = 'accentInk' }: Props) {
  return (
    <ActivityIndicator aria-hidden size={size} color={usePalette()[tone]} />
  );
}
