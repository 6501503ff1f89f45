import { useNavigation } from '@react-navigation/native';
import { PairedRow } from '@/src/components/computers/paired-row.component';
import { Screen } from '@/src/components/layout/screen.component';
import { Section } from '@/src/components/layout/section.component';
import { DefaultWindow } from '@/src/components/settings/default-window.component';
import { ListRow } from '@/src/components/ui/list-row';
import { SwitchRow } from '@/src/components/ui/switch';
import { useComputers } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { useSettings } from '@/src/store/useSettings';

export function SettingsPage() {
  const navigation = useNavigation();
  const computers = useComputers(state => state.computers);
  const demo = useConnection(state => state.demo);
  const chooseAnother = useConnection(state => state.chooseAnother);
  const enterDemo = useDemo(state => state.enter);
  const exitDemo = useDemo(state => state.exit);
  const hapticsOn = useSettings(state => state.hapticsOn);
  const update = useSettings(state => state.update);

  return (
    <Screen title="Settings" scroll className="gap-5">
      <Section title="Computers">
        {computers.map(computer => (
          <PairedRow key={computer.id} computer={computer} />
        ))}
        <ListRow
          icon="plus"
          title="Pair a computer"
          subtitle="Find one on this network"
          onPress={demo ? () => exitDemo(null) : chooseAnother}
        />
      </Section>
      <Section title="Remote">
        <SwitchRow
          icon="vibrate"
          title="Haptics"
          subtitle="Feel each save land"
          value={hapticsOn}
          onChange={on => update({ hapticsOn: on })}
        />
        <DefaultWindow />
      </Section>
      <Section title="ClipPerch">
        <SwitchRow
          icon="flask-outline"
          title="Demo mode"
          subtitle={
            demo
              ? 'Leaving puts these settings back'
              : 'Try it with sample data'
          }
          value={demo}
          onChange={on => (on ? enterDemo() : exitDemo())}
        />
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Privacy and version"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
