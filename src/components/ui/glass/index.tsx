import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';

const glassStyle = tva({
  base: 'overflow-hidden rounded-3xl border border-line bg-surface/80',
});

/** A card in the theme's glass style. */
export function Glass({ className, ...props }: ViewProps) {
  return <View {...props} className={glassStyle({ class: className })} />;
}
