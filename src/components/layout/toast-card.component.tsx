import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';

const MARKS = {
  success: { name: 'check-circle', tone: 'success' },
  failure: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'information', tone: 'info' },
} as const;

interface Props {
  tone: keyof typeof MARKS;
  text: string;
}

export function ToastCard({ tone, text }: Props) {
  return (
    <View className="min-h-12 w-[90%] max-w-[560px] flex-row items-center gap-3 rounded-3xl border border-line bg-surface px-4 py-2 shadow-md">
      <Icon {...MARKS[tone]} size={24} />
      <Text variant="row" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
