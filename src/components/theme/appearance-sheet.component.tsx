import { Sheet } from '@/src/components/ui/sheet';
import { SwitchRow } from '@/src/components/ui/switch';
import { useAppearance } from '@/src/store/useAppearance';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

export function AppearanceSheet(props: Props) {
  const matchTheme = useAppearance(state => state.matchTheme);
  const setMatchTheme = useAppearance(state => state.setMatchTheme);
  return (
    <Sheet title="Appearance" {...props}>
      <SwitchRow
        title="Match my computer"
        value={matchTheme}
        onChange={setMatchTheme}
      />
    </Sheet>
  );
}
