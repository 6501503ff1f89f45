const OUTLINES = {
  check: 'm5.5 12.5 4.5 4.5 8.5-9.5',
  alert: 'M12 6v7.5M12 18v.01',
  info: 'M12 11v7M12 6.5v.01',
  phone:
    'M8.5 3h7a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2ZM11 17.5h2',
  lock: 'M7 11h10a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2ZM8 11V8a4 4 0 0 1 8 0v3',
  wifi: 'M3 9.5a13 13 0 0 1 18 0M6.2 12.8a8.4 8.4 0 0 1 11.6 0M9.4 16a3.8 3.8 0 0 1 5.2 0M12 19.2v.01',
  monitor:
    'M5 4.5h14a2 2 0 0 1 2 2V14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6.5a2 2 0 0 1 2-2ZM12 16v4M8 20h8',
  replay: 'M4.5 13a7.7 7.7 0 1 0 1.8-5.7L4 10M4 5v5h5',
  power: 'M12 3.5v8M7 6.7a8 8 0 1 0 10 0',
};

const TONES = {
  accent: 'bg-tint text-accent-ink',
  muted: 'bg-well text-muted',
  success: 'bg-success-soft text-success',
  warning: 'bg-warning-soft text-warning',
  info: 'bg-info-soft text-info',
};

interface IconProps {
  name: keyof typeof OUTLINES;
  className?: string;
}

export function Icon({ name, className = 'size-5' }: IconProps) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      strokeLinecap="round"
      strokeLinejoin="round"
      className={`shrink-0 fill-none stroke-current stroke-2 ${className}`}
    >
      <path d={OUTLINES[name]} />
    </svg>
  );
}

export function IconTile({
  name,
  tone = 'accent',
  className = 'size-12 rounded-2xl',
}: IconProps & { tone?: keyof typeof TONES }) {
  return (
    <span
      className={`grid shrink-0 place-items-center ${TONES[tone]} ${className}`}
    >
      <Icon name={name} className="size-[55%]" />
    </span>
  );
}
