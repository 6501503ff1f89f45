import { capitalize } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import type { Theme } from '@/protocol/model.type';
import { Atmosphere } from '@/src/components/theme/atmosphere.component';
import { StillCanvas } from '@/src/components/theme/still-canvas.component';
import { Glass } from '@/src/components/ui/glass';
import { Text } from '@/src/components/ui/text';
import type { Size } from '@/src/types/scene.type';

/** The active theme in small: its atmosphere, glass, accent and label colour. */
export function ThemePreview({ theme }: { theme: Theme }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      accessible
      testID="theme-preview"
      className="min-h-40 items-start overflow-hidden rounded-3xl bg-page p-3 short:min-h-0 short:flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <StillCanvas {...size}>
          <Atmosphere theme={theme} {...size} scale={0.7} />
        </StillCanvas>
      )}
      <Glass className="max-w-full flex-row items-center gap-3 rounded-2xl py-2 pl-2 pr-4">
        <View
          aria-hidden
          className="min-h-11 min-w-11 items-center justify-center rounded-xl border border-accent-edge bg-accent px-1"
        >
          <Text variant="row" tone="onAccent">
            Aa
          </Text>
        </View>
        <View className="shrink">
          <Text variant="row">{capitalize(theme.atmosphere)}</Text>
          <Text variant="secondary">{`${capitalize(theme.glassStyle)} glass`}</Text>
        </View>
      </Glass>
    </View>
  );
}
