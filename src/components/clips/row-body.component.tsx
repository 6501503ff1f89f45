import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TextColumn } from '@/src/components/clips/text-column.component';
import { TINTS, type Tint } from '@/src/components/ui/tint';

interface Props extends PropsWithChildren {
  picture: ReactNode;
  tone: Tint;
}

/** What the rows of clips and of saves share: a wide picture, and text beside it. */
export function RowBody({ picture, tone, children }: Props) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2 py-3.5 pl-[18px]">
      <View
        className={`h-12 w-20 items-center justify-center overflow-hidden rounded-xl ${TINTS[tone]}`}
      >
        {picture}
      </View>
      <TextColumn>{children}</TextColumn>
    </View>
  );
}
