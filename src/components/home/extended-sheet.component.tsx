import { useState } from 'react';
import { Button } from '@/src/components/ui/button';
import { ChoiceChip, ChoiceGroup } from '@/src/components/ui/choice';
import { Field } from '@/src/components/ui/field';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import {
  EXTENDED_CHOICES_MINUTES,
  longestMinutes,
} from '@/src/libs/extended-window';
import { extendedWindowSchema } from '@/src/schema/extended-window.schema';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useSettings } from '@/src/store/useSettings';
import { useStatus } from '@/src/store/useStatus';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

function WindowForm({ onClose }: Pick<Props, 'onClose'>) {
  const extendedReplay = useSaves(state => state.extendedReplay);
  const longest = useStatus(state => longestMinutes(state.maxExtendedSec));
  const preferred = useSettings(state => state.defaultExtendedMinutes);
  const isLive = useIsLive();
  const isPending = useIsPending('extended');
  const hasWindow = longest > 0;

  const [chosen, setChosen] = useState(
    Math.min(preferred, longest) || preferred,
  );
  const [typed, setTyped] = useState(
    EXTENDED_CHOICES_MINUTES.includes(chosen) ? '' : String(chosen),
  );
  const isCustom = typed.trim() !== '';
  const { error, value: minutes } = extendedWindowSchema(longest).validate(
    isCustom ? typed : String(chosen),
  );

  function choose(choice: number) {
    setChosen(choice);
    setTyped('');
  }

  async function save() {
    if (!error && (await extendedReplay(minutes * 60))) {
      onClose();
    }
  }

  return (
    <>
      <Text variant="secondary">
        {hasWindow
          ? `Go back as far as ${longest} min.`
          : 'Your computer keeps less than a minute. Lengthen its replay buffer to save more.'}
      </Text>
      <ChoiceGroup label="Window" className="flex-row flex-wrap gap-2">
        {EXTENDED_CHOICES_MINUTES.map(choice => (
          <ChoiceChip
            key={choice}
            label={`${choice} min`}
            isSelected={!isCustom && !error && choice === chosen}
            isDisabled={choice > longest}
            onPress={() => choose(choice)}
            className="grow basis-[40%] deck:basis-[20%]"
          />
        ))}
      </ChoiceGroup>
      <Field
        label="Custom minutes"
        unit="min"
        placeholder={longest > 1 ? `1 to ${longest}` : undefined}
        inputMode="numeric"
        value={typed}
        error={hasWindow ? error?.message : undefined}
        isDisabled={!hasWindow}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button
        label={error ? 'Save replay' : `Save the last ${minutes} min`}
        icon="history"
        isDisabled={!isLive || !!error}
        isPending={isPending}
        onPress={save}
      />
    </>
  );
}

export function ExtendedSheet(props: Props) {
  return (
    <Sheet title="Extended Replay" {...props}>
      <WindowForm onClose={props.onClose} />
    </Sheet>
  );
}
