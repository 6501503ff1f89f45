import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { withAlpha } from '@/src/libs/theme/color';
import { usePalette } from '@/src/providers/theme.provider';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accentInk: 'text-accent-ink',
  onAccent: 'text-on-accent',
  onDark: 'text-on-dark',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  info: 'text-info',
};

const VARIANTS = {
  title: 'font-bold text-3xl',
  section: 'font-bold text-xl',
  header: 'font-bold text-lg',
  row: 'font-semibold text-base',
  body: 'font-normal text-base',
  label: 'font-semibold text-sm',
  // A label in a cell of fixed width, such as a tab. Large text grows it by a fifth at most.
  caption:
    'font-semibold text-sm web:text-[length:min(0.875rem,16.8px)] web:leading-[20px]',
  secondary: 'font-normal text-sm',
  meta: 'font-normal text-xs',
};

/** A palette colour that text and icons may have. */
export type Tone = keyof typeof TONES;

// Left-aligned, so that a right-to-left name stays beside its picture.
const textStyle = tva({
  base: 'text-left',
  variants: { variant: VARIANTS, tone: TONES },
});

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});

/** Inter's tabular set widens hyphens too, which spoils a word like "Wi-Fi". */
const isWordsOnly = (content: unknown) =>
  typeof content === 'string' && !/\d/.test(content);

/** The soft shadow under white labels on an accent that gives them under 3:1. */
export function useLabelShadow() {
  const { shadowedLabels, scrim } = usePalette();
  return (
    shadowedLabels && {
      textShadowColor: withAlpha(scrim, 0.75),
      textShadowOffset: { width: 0, height: 1 },
      textShadowRadius: 3,
    }
  );
}

/** Apart from `Text`, so that a theme change renders only the labels on the accent. */
function AccentLabel({ style, ...props }: TextProps) {
  return <NativeText {...props} style={[useLabelShadow(), style]} />;
}

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = variant === 'secondary' || variant === 'meta' ? 'muted' : 'ink',
  className,
  style,
  ...props
}: Props) {
  const Root = tone === 'onAccent' ? AccentLabel : NativeText;
  return (
    <Root
      maxFontSizeMultiplier={variant === 'caption' ? 1.2 : undefined}
      {...props}
      className={textStyle({ variant, tone, class: className })}
      style={[!isWordsOnly(props.children) && styles.figures, style]}
    />
  );
}
