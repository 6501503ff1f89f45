import { Image, StyleSheet, View } from 'react-native';
import logo from '@/src/assets/logo.png';
import { Text } from '@/src/components/ui/text';

const styles = StyleSheet.create({ logo: { width: 100, height: 100 } });

export function Brand({ caption }: { caption: string }) {
  return (
    <View className="items-center gap-1">
      <Image aria-hidden source={logo} style={styles.logo} />
      <Text role="heading" aria-level={1} variant="title" className="mt-2">
        ClipPerch
      </Text>
      <Text tone="muted" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
