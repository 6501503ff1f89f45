import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useLabelShadow, type Tone } from '@/src/components/ui/text';
import { usePalette } from '@/src/providers/theme.provider';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: Props) {
  const shadow = useLabelShadow();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
      style={tone === 'onAccent' && shadow}
    />
  );
}
