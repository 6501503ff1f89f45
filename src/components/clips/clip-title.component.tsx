import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/ui/text';

const styles = StyleSheet.create({
  title: { fontVariant: ['proportional-nums'] },
});

/** Most titles hold a date, which tabular figures would spread out. */
export function ClipTitle(props: ComponentProps<typeof Text>) {
  return <Text {...props} style={styles.title} />;
}
