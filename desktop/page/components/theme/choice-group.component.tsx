import type { ReactNode } from 'react';

interface ChoiceGroupProps<Option> {
  legend: string;
  options: readonly Option[];
  chosen: Option;
  onChoose(option: Option): void;
  className: string;
  /** Draws one option; `peer-checked:` styles the chosen one. */
  children(option: Option): ReactNode;
}

export function ChoiceGroup<Option extends string>({
  legend,
  options,
  chosen,
  onChoose,
  className,
  children,
}: ChoiceGroupProps<Option>) {
  return (
    <fieldset>
      <legend className="mb-2 text-sm font-semibold">{legend}</legend>
      <div className={className}>
        {options.map(option => (
          <label
            key={option}
            className="choice rounded-2xl text-center text-sm text-muted hover:text-ink active:opacity-70"
          >
            <input
              type="radio"
              name={legend}
              checked={option === chosen}
              onChange={() => onChoose(option)}
              className="peer"
            />
            {children(option)}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
