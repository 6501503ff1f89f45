import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PairedRow } from '@/src/components/computers/paired-row.component';
import { Brand } from '@/src/components/layout/brand.component';
import { Screen } from '@/src/components/layout/screen.component';
import { Section } from '@/src/components/layout/section.component';
import { Nearby } from '@/src/components/onboarding/nearby.component';
import { SetupCard } from '@/src/components/onboarding/setup-card.component';
import { Button } from '@/src/components/ui/button';
import { useBreakpoints } from '@/src/libs/useBreakpoints';
import { useComputers } from '@/src/store/useComputers';
import { useDemo } from '@/src/store/useDemo';

export function DiscoveryPage() {
  const computers = useComputers(state => state.computers);
  const enterDemo = useDemo(state => state.enter);
  const { width, height } = useWindowDimensions();
  const wide = useBreakpoints().deck && width > height;
  const brand = <Brand caption="Save the moment. Keep playing." />;

  return (
    <Screen className="w-full max-w-[560px] self-center wide:max-w-[1000px] wide:flex-row-reverse">
      <ScrollView
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow gap-5 p-6 tablet:justify-center"
      >
        {!wide && brand}
        {computers.length > 0 && (
          <Section title="Your computers">
            {computers.map(computer => (
              <PairedRow key={computer.id} computer={computer} />
            ))}
          </Section>
        )}
        <Nearby />
        <SetupCard />
      </ScrollView>
      <View className="justify-center gap-5 border-t border-ink/10 px-6 pb-4 pt-3 deck:border-t-0 wide:w-[42%] wide:pr-2">
        {wide && brand}
        <Button
          label="Try without a computer"
          icon="flask-outline"
          onPress={enterDemo}
        />
      </View>
    </Screen>
  );
}
