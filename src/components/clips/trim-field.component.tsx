import { memo, useEffect, useState } from 'react';
import { Platform, View, type HostInstance } from 'react-native';
import { TextColumn } from '@/src/components/clips/text-column.component';
import { Button } from '@/src/components/ui/button';
import { Field } from '@/src/components/ui/field';
import {
  withFieldLeft,
  withMoved,
  withTyped,
  type TrimDraft,
} from '@/src/libs/trim-draft';
import { EDGE_NAMES, TRIM_STEP_MS, type TrimEdge } from '@/src/libs/trim-edges';

const PAUSE_MS = 600;

const NUDGES = { '−0.1 s': -TRIM_STEP_MS, '+0.1 s': TRIM_STEP_MS };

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
  onFocusChange(focused: HostInstance | undefined): void;
}

export const TrimField = memo(
  ({ edge, text, mistake, isDisabled, onEdit, onFocusChange }: Props) => (
    <TextColumn className="justify-between gap-2">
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
        onFocus={event => onFocusChange(event.currentTarget)}
        onBlur={() => {
          onFocusChange(undefined);
          onEdit(draft => withFieldLeft(draft, edge));
        }}
      />
      <View className="flex-row gap-2">
        {Object.entries(NUDGES).map(([label, byMs]) => (
          <Button
            key={label}
            label={label}
            aria-label={`${EDGE_NAMES[edge]} ${label}`}
            variant="link"
            size="sm"
            isDisabled={isDisabled}
            onPress={() =>
              onEdit(draft => withMoved(draft, edge, draft.range[edge] + byMs))
            }
            className="flex-1 border border-line bg-surface px-0"
          />
        ))}
      </View>
    </TextColumn>
  ),
);
