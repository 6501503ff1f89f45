import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Header,
  type HeaderProps,
} from '@/src/components/layout/header.component';
import { LinkStrips } from '@/src/components/layout/link-strips.component';
import { usePalette } from '@/src/providers/theme.provider';
import { useConnection } from '@/src/store/useConnection';

const bodyStyle = tva({
  variants: {
    scroll: {
      true: 'w-full max-w-[720px] grow gap-4 self-center p-4',
      false: 'flex-1',
    },
  },
});

/** What exists once, on whichever screen is in view. */
function FocusedParts({ hasHeader }: { hasHeader: boolean }) {
  const { isDark, onAccent, onDark } = usePalette();
  const inTabs = useConnection(state => state.place === 'tabs');
  const isTopDark = hasHeader ? onAccent === onDark : isDark;

  return (
    useIsFocused() && (
      <>
        <StatusBar
          animated
          barStyle={isTopDark ? 'light-content' : 'dark-content'}
        />
        {inTabs && <LinkStrips />}
      </>
    )
  );
}

interface Props extends PropsWithChildren, Partial<HeaderProps> {
  /** Makes the body a padded, centred column that scrolls. Leave it off around a list. */
  scroll?: boolean;
  /** For the body. */
  className?: string;
}

/** Every page's frame: header (given a title), strips, safe areas and keyboard room. */
export function Screen({
  title,
  scroll = false,
  className,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasHeader = title !== undefined;
  const body = bodyStyle({ scroll, class: className });
  const safeArea = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      {hasHeader && <Header title={title} {...header} />}
      <FocusedParts hasHeader={hasHeader} />
      <View role="main" className="flex-1" style={safeArea}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={body}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={body}>{children}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
