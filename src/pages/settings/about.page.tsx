import { version } from '@/package.json';
import { Brand } from '@/src/components/layout/brand.component';
import { Screen } from '@/src/components/layout/screen.component';
import { Section } from '@/src/components/layout/section.component';
import { ListRow } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';

export function AboutPage({ navigation }: { navigation: { goBack(): void } }) {
  return (
    <Screen
      title="About"
      onBack={navigation.goBack}
      scroll
      className="gap-5 pt-6"
    >
      <Brand caption={`Version ${version}`} />
      <Section>
        <ListRow
          icon="shield-check-outline"
          title="Local network only, no data collected"
          subtitle="ClipPerch talks to your own computers and to nothing else. It has no account and no analytics."
        />
        <ListRow
          icon="harddisk"
          title="Clips stay on your computer"
          subtitle="This phone gets only their details and small pictures, and keeps neither."
        />
        <ListRow
          icon="key-outline"
          title="What this phone keeps"
          subtitle="Your settings, your computers' names, addresses and themes, and their pairing keys in secure storage."
        />
      </Section>
      <Text variant="meta" className="text-center">
        Set in Inter (SIL Open Font License), with Material Design Icons by
        Pictogrammers (Apache 2.0).
      </Text>
    </Screen>
  );
}
