import type { ComponentProps } from 'react';

const VARIANTS = {
  solid: 'bg-accent text-on-accent enabled:hover:brightness-90',
  danger: 'bg-danger-fill text-on-accent enabled:hover:brightness-90',
  outline: 'border border-outline enabled:hover:bg-well',
  soft: 'bg-tint text-accent-ink enabled:hover:brightness-95',
  quiet: 'text-danger enabled:hover:bg-danger-soft',
};

const SIZES = {
  regular: 'min-h-control px-6',
  compact: 'min-h-11 px-4 text-sm',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  pending?: boolean;
}

export function Button({
  variant = 'solid',
  size = 'regular',
  pending = false,
  className = '',
  onClick,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      // Not `disabled`, which would take the keyboard's focus away.
      aria-disabled={pending || undefined}
      onClick={pending ? event => event.preventDefault() : onClick}
      className={`inline-flex shrink-0 items-center justify-center gap-2 rounded-card font-semibold active:opacity-70 disabled:opacity-40 ${VARIANTS[variant]} ${SIZES[size]} ${className}`}
      {...props}
    >
      {pending && (
        <span className="size-4 animate-spin rounded-full border-2 border-current border-r-transparent" />
      )}
      {children}
    </button>
  );
}
