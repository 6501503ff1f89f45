import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useGlass } from '@/src/providers/glass.provider';

const glassStyle = tva({ base: 'overflow-hidden rounded-3xl border' });

/** A card in the theme's glass style. */
export function Glass({ className, style, children, ...props }: ViewProps) {
  const { veil, rim, finish } = useGlass();
  return (
    <View
      {...props}
      className={glassStyle({ class: className })}
      style={[{ backgroundColor: veil, borderColor: rim }, style]}
    >
      <Image
        aria-hidden
        source={finish}
        resizeMode="stretch"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
