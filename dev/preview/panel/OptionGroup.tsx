import { useId, type ReactElement } from 'react';

interface OptionGroupProps<T> {
  label: string;
  /** True when the section's title already says what the options are. */
  isLabelHidden?: boolean;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => unknown;
}

export function OptionGroup<T>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: OptionGroupProps<T>): ReactElement {
  const groupName = useId();
  const columnClassName = options.length > 4 ? 'grid-cols-3' : 'auto-cols-fr grid-flow-col';

  return (
    <fieldset className="relative">
      <legend className={isLabelHidden ? 'sr-only' : 'pb-1.5 text-sm text-secondary'}>
        {label}
      </legend>
      <div className={`grid rounded-tile bg-surface p-1 ${columnClassName}`}>
        {options.map((option) => (
          <label
            key={option.label}
            className="relative grid min-h-12 place-items-center rounded-row text-center font-medium text-sm text-secondary hover:bg-divider has-[:checked]:bg-primary has-[:checked]:text-background [@media(pointer:fine)]:min-h-8"
          >
            <input
              type="radio"
              name={groupName}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
              className="absolute size-full cursor-pointer appearance-none rounded-row"
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
