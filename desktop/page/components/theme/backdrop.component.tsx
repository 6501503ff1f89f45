import type { CSSProperties, ReactNode } from 'react';
import type { Theme } from '@/protocol/model.type';

interface BackdropProps {
  theme: Theme;
  className: string;
  children?: ReactNode;
}

/** Hands a theme to styles/preview.css, which paints it. */
export function Backdrop({ theme, className, children }: BackdropProps) {
  const colours = {
    '--theme-accent': theme.accent,
    '--theme-from': theme.gradientFrom,
    '--theme-to': theme.gradientTo,
  } as CSSProperties;
  return (
    <div
      aria-hidden
      data-atmosphere={theme.atmosphere}
      data-glass={theme.glassStyle}
      style={colours}
      className={className}
    >
      {children}
    </div>
  );
}
