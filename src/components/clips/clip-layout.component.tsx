import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { Glass } from '@/src/components/ui/glass';

const ROOM_FOR_MESSAGE = 64;

interface Props extends PropsWithChildren {
  card: ReactNode;
  /** Stays in view, with the message under it, when the keyboard takes its room. */
  focusedField?: HostInstance;
}

/** A card with the picture, over its controls; beside them on a phone that lies on its side. */
export function ClipLayout({ card, focusedField, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function showField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (content.current) {
      focusedField?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const hidden = top + height + ROOM_FOR_MESSAGE - layout.height;
          if (hidden > 0) {
            scroller.current?.scrollTo({
              y: Math.min(top, hidden),
              animated: false,
            });
          }
        },
      );
    }
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={showField}
      testID="clip-detail"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={content}
        className="w-full max-w-[780px] flex-row flex-wrap items-start gap-x-4 gap-y-3 self-center p-4 short:py-2"
      >
        <Glass className="grow basis-full short:basis-[250px]">{card}</Glass>
        <View className="grow basis-full gap-3 short:basis-[250px]">
          {children}
        </View>
      </View>
    </ScrollView>
  );
}
