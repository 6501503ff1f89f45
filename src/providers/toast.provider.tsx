import { useEffect, type ComponentProps, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { ToastCard } from '@/src/components/layout/toast-card.component';
import { notices } from '@/src/service/notice.service';

const SHOWN_MS = { success: 2000, info: 2000, failure: 4000 };

const cards = {
  default: ({ props }: { props: ComponentProps<typeof ToastCard> }) => (
    <ToastCard {...props} />
  ),
};

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

/** Shows each notice above everything else, and lets touches through. */
export function ToastProvider({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();

  useEffect(
    () =>
      notices.subscribe(notice => {
        Toast.show({ props: notice, visibilityTime: SHOWN_MS[notice.tone] });
        AccessibilityInfo.announceForAccessibility(notice.text);
      }),
    [],
  );

  return (
    <>
      {children}
      <View
        role="status"
        testID="toasts"
        style={[StyleSheet.absoluteFill, styles.untouchable]}
      >
        <ToastManager
          config={cards}
          useModal={false}
          showProgressBar={false}
          topOffset={top + 4}
        />
      </View>
    </>
  );
}
