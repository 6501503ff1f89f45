import { View } from 'react-native';
import { AtmosphereCarousel } from '@/src/components/theme/atmosphere-carousel.component';
import { ThemePreview } from '@/src/components/theme/theme-preview.component';
import { Sheet } from '@/src/components/ui/sheet';
import { SwitchRow } from '@/src/components/ui/switch';
import { Text } from '@/src/components/ui/text';
import { useAppearance } from '@/src/store/useAppearance';
import { useConnection } from '@/src/store/useConnection';

function MatchSwitch() {
  const canMatch = useAppearance(state => state.canMatch);
  const isOn = useAppearance(state => state.canMatch && state.matchTheme);
  const isDefault = useAppearance(state => state.source === 'default');
  const setMatchTheme = useAppearance(state => state.setMatchTheme);
  const computerName = useConnection(state => state.computerName);
  const origin = isDefault
    ? 'Showing the default theme'
    : `Following ${computerName}`;

  return (
    <SwitchRow
      title="Match my computer"
      subtitle={origin}
      value={isOn}
      isDisabled={!canMatch}
      onChange={setMatchTheme}
      className="rounded-3xl bg-well short:flex-1"
    />
  );
}

function Choices() {
  const theme = useAppearance(state => state.theme);
  const canMatch = useAppearance(state => state.canMatch);
  const previewTheme = useAppearance(state => state.previewTheme);
  const demo = useConnection(state => state.demo);

  return (
    <>
      <View className="gap-4 short:flex-row">
        <ThemePreview theme={theme} />
        <MatchSwitch />
      </View>
      {!canMatch && (
        <Text variant="secondary">
          Update the desktop app to 2.2+ to match its theme.
        </Text>
      )}
      {demo && (
        <View className="gap-2">
          <Text variant="label">Preview an atmosphere</Text>
          <AtmosphereCarousel
            active={theme.atmosphere}
            onChoose={previewTheme}
          />
        </View>
      )}
    </>
  );
}

export function AppearanceSheet(props: { isOpen: boolean; onClose(): void }) {
  return (
    <Sheet title="Appearance" {...props}>
      <Choices />
    </Sheet>
  );
}
