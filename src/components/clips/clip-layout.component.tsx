import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glass } from '@/src/components/ui/glass';

/** A card with the picture, over its controls; beside them on a phone that lies on its side. */
export function ClipLayout({
  card,
  children,
}: PropsWithChildren<{ card: ReactNode }>) {
  return (
    <ScrollView
      testID="clip-detail"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-[720px] gap-3 self-center p-4 short:max-w-[800px] short:flex-row short:items-start short:gap-4 short:py-2"
    >
      <Glass className="short:w-[46%]">{card}</Glass>
      <View className="gap-3 short:flex-1">{children}</View>
    </ScrollView>
  );
}
