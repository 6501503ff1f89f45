import type { ReactNode } from 'react';

interface RowProps {
  picture: ReactNode;
  title: ReactNode;
  subtitle: ReactNode;
  /** The row's control. */
  children?: ReactNode;
}

export function Row({ picture, title, subtitle, children }: RowProps) {
  return (
    <div className="flex items-center gap-3.5 px-row py-3.5">
      {picture}
      <div className="min-w-0 flex-1 break-words">
        <div className="font-semibold">{title}</div>
        <div className="text-sm text-muted">{subtitle}</div>
      </div>
      {children}
    </div>
  );
}
