import { View } from 'react-native';
import { Section } from '@/src/components/layout/section.component';
import { Step } from '@/src/components/onboarding/step.component';
import { Text } from '@/src/components/ui/text';

const STEPS = [
  {
    title: 'Turn on the companion server',
    detail: "It's in the desktop app's settings.",
  },
  {
    title: 'Tap your computer',
    detail: 'It appears here, on the same Wi-Fi.',
  },
  {
    title: 'Check the code and approve',
    detail: 'Both screens show the same six digits.',
  },
];

export function SetupCard() {
  return (
    <Section title="Set up in three steps">
      <View className="gap-4 p-[18px]">
        {STEPS.map((step, index) => (
          <Step key={step.title} {...step}>
            <Text variant="label" tone="accentInk">
              {index + 1}
            </Text>
          </Step>
        ))}
      </View>
    </Section>
  );
}
