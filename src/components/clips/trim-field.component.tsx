import { memo, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { Field } from '@/src/components/ui/field';
import { Text } from '@/src/components/ui/text';
import {
  withFieldLeft,
  withMoved,
  withTyped,
  type TrimDraft,
} from '@/src/libs/trim-draft';
import { EDGE_NAMES, TRIM_STEP_MS, type TrimEdge } from '@/src/libs/trim-edges';

const PAUSE_MS = 600;

const NUDGES = [
  { icon: 'minus', direction: 'earlier', byMs: -TRIM_STEP_MS },
  { icon: 'plus', direction: 'later', byMs: TRIM_STEP_MS },
] as const;

/** The number pads have no colon. */
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

/** Holds a mistake back until typing pauses: "0:" is only on its way to "0:10". */
function useAfterPause(mistake: string | undefined, text: string) {
  const [shown, setShown] = useState<string>();
  useEffect(() => {
    if (mistake !== shown) {
      const timer = setTimeout(() => setShown(mistake), mistake ? PAUSE_MS : 0);
      return () => clearTimeout(timer);
    }
  }, [mistake, shown, text]);
  return mistake && shown;
}

interface Props {
  edge: TrimEdge;
  text: string;
  mistake?: string;
  isDisabled: boolean;
  onEdit(change: (draft: TrimDraft) => TrimDraft): void;
}

export const TrimField = memo(
  ({ edge, text, mistake, isDisabled, onEdit }: Props) => (
    <View className="shrink grow basis-[260px] flex-row items-start gap-2">
      <Field
        label={EDGE_NAMES[edge]}
        value={text}
        error={useAfterPause(mistake, text)}
        isDisabled={isDisabled}
        keyboardType={KEYBOARD}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={typed => onEdit(draft => withTyped(draft, edge, typed))}
        onBlur={() => onEdit(draft => withFieldLeft(draft, edge))}
        className="flex-1"
      />
      <View className="gap-1.5">
        <Text aria-hidden variant="secondary" className="text-center">
          0.1 s
        </Text>
        <View className="flex-row gap-2">
          {NUDGES.map(({ icon, direction, byMs }) => (
            <IconButton
              key={icon}
              label={`${EDGE_NAMES[edge]} 0.1 s ${direction}`}
              icon={icon}
              tone="accentInk"
              isDisabled={isDisabled}
              onPress={() =>
                onEdit(draft =>
                  withMoved(draft, edge, draft.range[edge] + byMs),
                )
              }
              className="h-[50px] w-[50px] rounded-3xl border border-line bg-surface"
            />
          ))}
        </View>
      </View>
    </View>
  ),
);
