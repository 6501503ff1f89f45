interface SwitchProps {
  label: string;
  on: boolean;
  onToggle(on: boolean): void;
}

export function Switch({ label, on, onToggle }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={on}
      onClick={() => onToggle(!on)}
      className="group shrink-0 rounded-full py-1.5 active:opacity-70"
    >
      <span className="block h-8 w-14 rounded-full bg-outline p-1 transition-colors group-aria-checked:bg-accent">
        <span className="block size-6 rounded-full bg-on-accent shadow group-aria-checked:translate-x-6 motion-safe:transition-transform" />
      </span>
    </button>
  );
}
