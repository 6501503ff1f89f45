import { Group, rect, rrect } from '@shopify/react-native-skia';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { capitalize } from 'es-toolkit';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Theme } from '@/protocol/model.type';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { ATMOSPHERES } from '@/protocol/vocabulary';
import { Atmosphere } from '@/src/components/theme/atmosphere.component';
import { StillCanvas } from '@/src/components/theme/still-canvas.component';
import { ChoiceGroup } from '@/src/components/ui/choice';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';

const TILE = { width: 78, height: 112 };
const GAP = 10;
const PITCH = TILE.width + GAP;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  choice: { width: TILE.width },
});

const frameStyle = tva({
  base: 'items-end rounded-2xl p-1.5',
  variants: {
    isSelected: {
      true: 'border-[3px] border-accent-ink',
      false: 'border border-line',
    },
  },
});

/** All six pictures on one canvas, drawn once. */
const Strip = memo(() => (
  <StillCanvas width={PITCH * ATMOSPHERES.length - GAP} height={TILE.height}>
    {ATMOSPHERES.map((name, index) => (
      <Group key={name} transform={[{ translateX: index * PITCH }]}>
        <Group clip={rrect(rect(0, 0, TILE.width, TILE.height), 17, 17)}>
          <Atmosphere theme={THEME_PRESETS[name]} {...TILE} scale={0.45} />
        </Group>
      </Group>
    ))}
  </StillCanvas>
));

interface Props {
  active: Theme['atmosphere'];
  onChoose(theme: Theme): void;
}

export function AtmosphereCarousel({ active, onChoose }: Props) {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  // Keeps the active tile's neighbours in view, so tapping alone reaches all six.
  useEffect(() => {
    const x = Math.max(0, ATMOSPHERES.indexOf(active) - 1) * PITCH;
    const frame = requestAnimationFrame(() =>
      scroller.current?.scrollTo({ x, animated }),
    );
    return () => cancelAnimationFrame(frame);
  }, [active, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="px-5"
    >
      <ChoiceGroup label="Atmosphere" style={styles.row}>
        <Strip />
        {ATMOSPHERES.map(name => {
          const isSelected = name === active;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChoose(THEME_PRESETS[name])}
              className="gap-1.5"
              style={styles.choice}
            >
              <View className={frameStyle({ isSelected })} style={TILE}>
                {isSelected && <Icon name="check-circle" tone="accentInk" />}
              </View>
              <Text
                variant="caption"
                tone={isSelected ? 'ink' : 'muted'}
                className="text-center"
              >
                {capitalize(name)}
              </Text>
            </Pressable>
          );
        })}
      </ChoiceGroup>
    </ScrollView>
  );
}
