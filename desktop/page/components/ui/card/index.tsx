import { type ReactNode, useId } from 'react';

interface CardProps {
  title: string;
  /** A few words across from the title. */
  summary?: string;
  children: ReactNode;
}

export function Card({ title, summary, children }: CardProps) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId}>
      <div className="mb-2.5 flex flex-wrap items-baseline justify-between gap-x-4 px-1">
        <h2 id={titleId} className="text-xl font-bold">
          {title}
        </h2>
        <p aria-live="polite" className="text-sm text-muted">
          {summary}
        </p>
      </div>
      <div className="divide-y divide-line overflow-hidden rounded-card bg-surface shadow-card">
        {children}
      </div>
    </section>
  );
}
