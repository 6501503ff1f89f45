interface NoticeProps {
  children?: string | null;
  className?: string;
}

/** Says what went wrong, and takes no room until something has. */
export function Notice({ children, className = '' }: NoticeProps) {
  return children ? (
    <p
      role="alert"
      className={`break-words bg-danger-soft px-row py-3 text-sm font-semibold text-danger ${className}`}
    >
      {children}
    </p>
  ) : null;
}
