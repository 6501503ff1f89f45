import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  base64?: string | null;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. A missing or broken picture draws nothing, so what lies beneath shows. */
export const Jpeg = memo(
  ({ base64, fit = 'cover' }: Props) =>
    !!base64 && (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: `data:image/jpeg;base64,${base64}` }}
        resizeMode={fit}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    ),
);
