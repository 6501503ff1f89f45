import { type ComponentProps, type ReactNode, useId } from 'react';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  unit?: string;
  /** Inside the box, before the text. */
  leading?: ReactNode;
  /** Beside the box. */
  children?: ReactNode;
  onEdit(text: string): void;
}

export function Field({
  label,
  hint,
  error,
  unit,
  leading,
  children,
  onEdit,
  ...props
}: FieldProps) {
  const id = useId();
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-1.5 block text-sm font-semibold">
        {label}
        {unit && <span className="sr-only">, in {unit}</span>}
      </label>
      <div className="flex gap-2.5">
        <div
          className={`flex h-control min-w-0 flex-1 items-center gap-2 rounded-card border px-4 outline-2 -outline-offset-1 focus-within:outline ${error ? 'border-danger outline-danger' : 'border-outline outline-accent-ink'}`}
        >
          {leading}
          <input
            id={id}
            autoComplete="off"
            spellCheck={false}
            aria-invalid={Boolean(error)}
            aria-describedby={`${id}-note`}
            onChange={event => onEdit(event.target.value)}
            className="size-full min-w-0 bg-transparent focus-visible:outline-none"
            {...props}
          />
          {unit && (
            <span aria-hidden className="text-sm text-muted">
              {unit}
            </span>
          )}
        </div>
        {children}
      </div>
      <p
        id={`${id}-note`}
        aria-live="polite"
        className={`mt-1.5 text-sm empty:mt-0 ${error ? 'font-semibold text-danger' : 'text-muted'}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
