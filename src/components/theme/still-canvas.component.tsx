import { Canvas } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import type { Size } from '@/src/types/scene.type';

/** Skia drawings behind their siblings. They are decoration: the remote works without them. */
export function StillCanvas({
  width,
  height,
  children,
}: PropsWithChildren<Size>) {
  return (
    <View aria-hidden className="absolute left-0 top-0">
      <ErrorBoundary fallback={null}>
        <Canvas colorSpace="srgb" style={{ width, height }}>
          {children}
        </Canvas>
      </ErrorBoundary>
    </View>
  );
}
